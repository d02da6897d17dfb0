# Vendors', courts' and government lists' headers, by dimension. See ../header_aliases.yaml.

shareholders:
  shareholder: [股东, 股东(发起人), 发起人及股东, 发起人/股东, 股东姓名, 投资人, 出资人]
  shareholder_type: [投资人类型, 股东性质]
  subscribed_capital: [认缴出资, 认缴金额, 认缴额]
  paid_in_capital: [实缴出资, 实缴金额, 实缴额]
  contribution_method: [认缴出资方式]
  subscribed_on: [认缴出资时间, 认缴日期]

top_shareholders:
  shareholder: [十大股东, 机构或基金]
  share_class: [股本性质, 股份性质]
  share_count: [持股数, 持有数量]
  share_ratio: [占总股本持股比例, 占股本比例]
  share_count_change: [增减, 持股变化, 持股增减]
