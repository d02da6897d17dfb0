analysis.title: {en: Analysis, zh: 风险分析}
severity.high: {en: High, zh: 重大}
severity.medium: {en: Medium, zh: 关注}
severity.low: {en: Low, zh: 提示}
severity.favorable: {en: Favourable, zh: 有利}

findings.title: {en: Findings, zh: 风险发现}
findings.caption: {en: Most severe first, zh: 按严重程度排序}
findings.key_title: {en: Key findings, zh: 主要发现}
findings.key_caption:
  en: "{listed_count} of {total_count}; details in section 1"
  zh: "共 {total_count} 项，列示 {listed_count} 项，详见第 1 节"
findings.none:
  en: The records that were checked give no findings. The last section lists what was not checked.
  zh: 已核查的记录未形成风险发现，未核查事项见最后一节。
citation.dimension: {en: "See {label}: {records}", zh: "见“{label}”：{records}"}
citation.row: {en: "#{rows} {title}", zh: "第 {rows} 条 {title}"}
citation.unlisted:
  en: "{title} (not listed here; {source}, as of {as_of})"
  zh: "{title}（本报告未列示；{source}，截至 {as_of}）"
citation.more: {en: "{text}; and {count:,} more", zh: "{text}；另有 {count:,} 条"}

questions.title: {en: Questions to ask the company, zh: 建议向企业核实的问题}
questions.finding: {en: "Finding {number}", zh: "发现 {number}"}

comparison.title: {en: Since your last report, zh: 较上次报告的变化}
comparison.caption: {en: "Compared with {date}", zh: "对比 {date} 的报告"}
comparison.item: {en: Item, zh: 事项}
comparison.before: {en: Before, zh: 上次}
comparison.after: {en: Now, zh: 本次}

timeline.title: {en: Risk timeline, zh: 风险时间轴}
timeline.caption: {en: Current risk records by year, zh: 当前风险记录按年度分布}
timeline.total:
  en: "Records: {count:,}, leaving out cases that the company brought."
  zh: "共 {count:,} 条，不含企业作为原告的案件。"
timeline.earlier: {en: "Before the first year shown: {count:,}.", zh: "其中 {count:,} 条早于图示年度。"}
timeline.undated: {en: "Undated or still to come: {count:,}.", zh: "其中 {count:,} 条无日期或日期未到。"}
timeline.events: {en: The most severe and recent are below., zh: 下表列示较严重及较近期的事项。}
timeline.date: {en: Date, zh: 日期}
timeline.severity: {en: Severity, zh: 程度}
timeline.event: {en: Event, zh: 事项}
timeline.record: {en: Record, zh: 记录}
timeline.amount: {en: Amount, zh: 金额}

control.title: {en: Who owns and controls the company, zh: 股权结构与实际控制人}
control.not_determined: {en: Not determined, zh: 无法认定}
control.unchecked:
  en: >-
    Not checked. No source has checked the company's shareholders, so its controller and beneficial
    owners are unknown.
  zh: 未核查。暂无数据源覆盖该企业的股东信息，实际控制人及受益所有人不明。
control.no_holders:
  en: Not determined. The sources list no shareholders, so no ownership could be traced.
  zh: 无法认定。数据源未列示股东，股权无法穿透。

equity.title: {en: Equity chart, zh: 股权结构图}
equity.holder: {en: Shareholder, zh: 股东}
equity.kind: {en: Note, zh: 说明}
equity.stake: {en: Stake, zh: 持股比例}
equity.investee: {en: Company held, zh: 被持股企业}
equity.others: {en: "Smaller shareholders ({count:,})", zh: "其他股东（{count:,} 名）"}
equity.unknown: {en: "Shareholders without a published stake ({count:,})", zh: "未公示持股比例的股东（{count:,} 名）"}
equity.omitted: {en: "Remainder, with {count:,} more shareholders", zh: "其余股权（含另外 {count:,} 名股东）"}
equity.outside_top_ten: {en: Outside the top ten, zh: 前十大股东以外}
equity.unlisted: {en: Not attributed to a holder, zh: 未披露归属的股权}
equity.source: {en: "Source: {source}, as of {as_of}.", zh: "数据来源：{source}，截至 {as_of}。"}
equity.stale_source:
  en: "Source: {source}, as of {as_of} (out of date)."
  zh: "数据来源：{source}，截至 {as_of}（数据已过期）。"
equity.top_ten: {en: Only the top ten shareholders are published., zh: 仅披露前十大股东。}
equity.period: {en: "Period ended {date}.", zh: "报告期截至 {date}。"}
warning.over_100_percent:
  en: Published stakes total over 100%, so nothing is inferred from them.
  zh: 公示的持股比例合计超过 100%，未据此作任何推断。
warning.unknown_stakes: {en: Some stakes are not published., zh: 部分持股比例未公示。}
warning.cross_holding: {en: The structure includes cross-holdings., zh: 股权结构中存在交叉持股。}
warning.limit_reached:
  en: The structure is too deep or too large to trace in full.
  zh: 股权层级过深或股东过多，未能全部穿透。

controller.title: {en: Actual controller, zh: 实际控制人}
controller.inferred: {en: Inferred from published holdings, zh: 依据公示股权推算}
controller.summary_label: {en: Inferred controller, zh: 实际控制人（推算）}
controller.determined: {en: "{name}", zh: "{name}"}
controller.suspected: {en: "{name} (suspected)", zh: "{name}（疑似）"}
controller.incomplete: {en: "{name} (chain incomplete)", zh: "{name}（控制链不完整）"}
controller.suspected_incomplete:
  en: "{name} (suspected, chain incomplete)"
  zh: "{name}（疑似，控制链不完整）"
controller.incomplete_note:
  en: "The chain is incomplete: it ends at a company whose own holders could not be traced."
  zh: 控制链不完整：链条止于一家无法继续穿透的企业。
controller.basis: {en: Basis, zh: 认定依据}
controller.basis.determined: {en: Controls over 50% of the votes, zh: 直接或间接控制超过 50% 的表决权}
controller.basis.suspected:
  en: Largest holder with 30% or more; majority control is not established
  zh: 持股 30% 以上的第一大股东，但未能确认其控制过半数表决权
controller.basis.not_determined:
  en: The published stakes do not establish control. A controller may still exist
  zh: 公示的持股比例不足以认定控制关系，不代表不存在实际控制人
controller.largest_holder: {en: Largest holder, zh: 第一大股东}
controller.voting: {en: Votes controlled, zh: 表决权比例}
controller.total: {en: Total stake, zh: 合计持股比例}
chain.caption: {en: "Chain {number}: {stake} of the company", zh: "持股路径 {number}：折合持股 {stake}"}
chain.text: {en: "Chain {number}: {text}", zh: "路径 {number}：{text}"}
chain.more: {en: More chains exist., zh: 另有其他持股路径未列示。}

party.subject: {en: This company, zh: 本企业}
party.company: {en: Company, zh: 企业}
party.person: {en: Person, zh: 自然人}
party.matched_person: {en: "Person, matched by name", zh: 自然人（按姓名匹配）}
party.organization: {en: Not in the registry, zh: 未收录的机构}
party.government: {en: Government body, zh: 政府机构}
party.nominee: {en: Nominee account, zh: 名义持有人}

owners.title: {en: Beneficial owners, zh: 受益所有人}
owners.name: {en: Name, zh: 姓名}
owners.ownership: {en: Holds 25% or more, zh: 持股 25% 以上}
owners.control: {en: Controlling person, zh: 实际控制}
owners.representative: {en: "Legal representative, as a fallback", zh: 以法定代表人视同认定}
owners.untraced_share: {en: Untraced share, zh: 未穿透股权}
owners.untraced:
  en: "{traced} of the equity is traced to its final holders. {untraced} is untraced, and may have other owners."
  zh: "{traced} 的股权已穿透至最终持有人；{untraced} 未能穿透，可能存在其他受益所有人。"
owners.fully_traced: {en: All of the equity is traced to its final holders., zh: 全部股权均已穿透至最终持有人。}
owners.none:
  en: Not determined. No person is known to hold 25% or more, or to control the company.
  zh: 无法认定。未识别出持股 25% 以上或实际控制该企业的自然人。
owners.matched_by_name:
  en: "Matched by name: holders of this name were taken as one person."
  zh: 按姓名匹配：股权结构中的同名股东视为同一人。
