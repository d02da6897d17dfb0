# A push can appear on a locked screen, so none states the reward.
reviewing:
  en: "Your referral “{project}” is under review."
  zh: "您推荐的项目“{project}”正在审核。"
matched:
  en: "Your referral “{project}” has been matched with a financial institution."
  zh: "您推荐的项目“{project}”已对接金融机构。"
closed_success:
  en: "Your referral “{project}” has closed successfully."
  zh: "您推荐的项目“{project}”已成功落地。"
closed_declined:
  en: "Your referral “{project}” will not go ahead."
  zh: "您推荐的项目“{project}”未能推进，已结案。"
reward:
  en: "The reward for your referral “{project}” has been updated."
  zh: "您推荐的项目“{project}”的奖励已更新。"
