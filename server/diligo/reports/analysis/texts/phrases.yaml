value: {en: "{value}", zh: "{value}"}
aside: {en: " ({value})", zh: "（{value}）"}
date: {en: "{day.day} {month} {year}", zh: "{year}年{day.month}月{day.day}日"}
others: {en: others, zh: 其他关联方}
unpublished_value: {en: (not published), zh: （未公示）}
unknown_value: {en: Not determined, zh: 未能确定}
rated_party: {en: "{name} ({level}{records})", zh: "{name}（{level}{records}）"}
party_records: {en: "; {value}", zh: "，有{value}记录"}
flagged_party: {en: "{name} ({relationship}; {label})", zh: "{name}（{relationship}，{label}）"}
separator.item: {en: ", ", zh: 、}
separator.and: {en: " and ", zh: 及}
separator.or: {en: " or ", zh: 或}
separator.sentence: {en: " ", zh: ""}
dated.single: {en: ", dated {value}", zh: "，记录日期为{value}"}
dated.latest: {en: ", the latest dated {value}", zh: "，最近记录日期为{value}"}
undated: {en: " This includes {value:# case|# cases} without a date.", zh: "其中{value}件未公示日期，已一并计入。"}

level.low: {en: low risk, zh: 低风险}
level.medium: {en: medium risk, zh: 中风险}
level.high: {en: high risk, zh: 高风险}
level.incomplete: {en: unrated, zh: 数据不完整}

total.unknown: {en: " (amount not published)", zh: （金额未公示）}
total.single: {en: " of {sums}{share}", zh: "{sums}{share}"}
total.complete: {en: " totalling {sums}{share}", zh: "合计{sums}{share}"}
total.partial:
  en: " totalling at least {sums}{share}, with no amount published for {missing_count}"
  zh: "合计至少{sums}{share}，其中{missing_count}笔未公示金额"
total.share: {en: " ({value} of registered capital)", zh: "（相当于注册资本的{value}）"}

main_cause.only: {en: " over {cause}", zh: "，案由为{cause}"}
main_cause.some: {en: " ({count} over {cause})", zh: "（其中{cause}{count}件）"}
cause.买卖合同纠纷: {en: sales contracts, zh: 买卖合同纠纷}
cause.承揽合同纠纷: {en: contracts for work, zh: 承揽合同纠纷}
cause.服务合同纠纷: {en: service contracts, zh: 服务合同纠纷}
cause.运输合同纠纷: {en: carriage contracts, zh: 运输合同纠纷}
cause.租赁合同纠纷: {en: leases, zh: 租赁合同纠纷}
cause.建设工程施工合同纠纷: {en: construction contracts, zh: 建设工程施工合同纠纷}
cause.建设工程分包合同纠纷: {en: construction subcontracts, zh: 建设工程分包合同纠纷}
cause.金融借款合同纠纷: {en: bank loans, zh: 金融借款合同纠纷}
cause.借款合同纠纷: {en: loans, zh: 借款合同纠纷}
cause.民间借贷纠纷: {en: private lending, zh: 民间借贷纠纷}
cause.票据追索权纠纷: {en: recourse on bills, zh: 票据追索权纠纷}
cause.劳务合同纠纷: {en: labour-service contracts, zh: 劳务合同纠纷}
cause.劳动争议: {en: employment, zh: 劳动争议}

summary.level:
  en: "The company is rated {level}, with a risk score of {score} out of 100{reason}."
  zh: "该企业风险等级为{level}，风险评分{score}分（满分100分）{reason}。"
summary.incomplete:
  en: "The company cannot be rated: the data is incomplete, so a low score does not mean low risk."
  zh: "该企业数据不完整，暂无法评定风险等级，现有评分不能作为低风险的依据。"
summary.red_flags: {en: "; red flags raise the level above what the score alone gives", zh: ，因存在重大风险事项，等级在评分基础上予以上调}
summary.claimant_points:
  en: "; the level leaves out the {value:case|# cases} that it brought as plaintiff"
  zh: "，其作为原告的{value}件案件不计入风险等级"
summary.concerns: {en: "Main {count:concern|concerns}: {titles}{others}.", zh: "重点关注事项：{titles}{others}。"}
summary.further_concerns: {en: "Also of concern: {titles}{others}.", zh: "其他重点关注事项：{titles}{others}。"}
summary.other_concerns: {en: ", with {value} more among the findings", zh: "，另有{value}项详见风险发现"}
summary.minor_points:
  en: "The findings include {value:# minor point|# minor points} to note."
  zh: "另有{value}项一般提示事项。"
summary.controller.determined: {en: "Shareholdings show {name} to be the actual controller.", zh: "按股权关系推算，实际控制人为{name}。"}
summary.controller.suspected: {en: "Shareholdings suggest that {name} is the actual controller.", zh: "按股权关系推算，疑似实际控制人为{name}。"}
summary.controller.incomplete: {en: "Control can be traced only as far as {name}.", zh: "控制链仅能追溯至{name}，其上层股东不明。"}
summary.controller.not_determined: {en: The actual controller could not be determined., zh: 实际控制人未能确定。}

key_fact.name: {en: Name, zh: 企业名称}
key_fact.status: {en: Registration status, zh: 登记状态}
key_fact.representative: {en: Legal representative, zh: 法定代表人}
key_fact.capital: {en: Registered capital, zh: 注册资本}
key_fact.controller: {en: Actual controller (inferred), zh: 实际控制人（推算）}
change.added: {en: "{value} added", zh: "新增{value}条"}
change.changed: {en: "{value} changed", zh: "变更{value}条"}
change.removed: {en: "{value} removed", zh: "移除{value}条"}
change.resolved: {en: "{value} resolved", zh: "已解除{value}条"}
change.unpublished: {en: "{value} no longer published", zh: "不再公示{value}条"}
change.replaced: {en: "{value} no longer listed", zh: "不再列示{value}条"}
comparison.summary:
  en: "Since your report of {day}, {score} and {level}. {records}"
  zh: "与{day}的上次报告相比，{score}，{level}。{records}"
comparison.score.same: {en: "the score is unchanged at {after}", zh: "风险评分仍为{after}分"}
comparison.score.changed: {en: "the score has gone from {before} to {after}", zh: "风险评分由{before}分变为{after}分"}
comparison.level.same: {en: "the company is still {after}", zh: "风险等级仍为{after}"}
comparison.level.changed: {en: "the company has gone from {before} to {after}", zh: "风险等级由{before}变为{after}"}
comparison.records: {en: "Records: {counts}.", zh: "记录{counts}。"}
comparison.no_records: {en: "No record was added, changed or removed.", zh: 各项记录无变化。}

partly_checked: {en: "{label} (partly checked)", zh: "{label}（部分核查）"}
