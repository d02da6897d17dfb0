separator.item: {en: ", ", zh: 、}
separator.clause: {en: "; ", zh: ；}
separator.sentence: {en: " ", zh: ""}
labelled_value: {en: "{label}: {value}", zh: "{label}：{value}"}
qualified_value: {en: "{value} ({qualifier})", zh: "{value}（{qualifier}）"}
date_range: {en: "{start} to {end}", zh: "{start} 至 {end}"}

title: {en: Due-diligence report, zh: 企业尽职调查报告}
contents: {en: Contents, zh: 目录}
footer: {en: "Confidential  |  Generated {time}", zh: "内部资料  |  生成于 {time}"}
beijing_time: {en: Beijing time, zh: 北京时间}
cover.generated: {en: Generated, zh: 生成时间}
cover.scope: {en: Sections, zh: 报告范围}
cover.report_id: {en: Report number, zh: 报告编号}
cover.note:
  en: >-
    Confidential. This report shows public records as of the dates stated in it. It supports a
    credit decision and does not replace verification with the company or the issuing authority.
  zh: 内部资料，请妥善保管。本报告反映所列数据日期的公开记录，仅供授信决策参考，不能替代向企业及发布机关的核实。

level.low: {en: Low risk, zh: 低风险}
level.medium: {en: Medium risk, zh: 中风险}
level.high: {en: High risk, zh: 高风险}
level.incomplete: {en: Incomplete data, zh: 数据不完整}

status.active: {en: Active, zh: 存续}
status.revoked: {en: Revoked, zh: 吊销}
status.cancelled: {en: Cancelled, zh: 注销}
status.moved: {en: Moved, zh: 迁出}
status.unknown: {en: Status unknown, zh: 状态未知}

group.basic: {en: Basic information, zh: 基本信息}
group.risk: {en: Risk, zh: 风险信息}
group.ownership: {en: Ownership, zh: 股权信息}
group.operations: {en: Operations, zh: 经营信息}
group.intellectual_property: {en: Intellectual property, zh: 知识产权}
group.history: {en: History, zh: 历史信息}

company.credit_code: {en: Credit code, zh: 统一社会信用代码}
company.status: {en: Status, zh: 登记状态}
company.legal_rep: {en: Legal representative, zh: 法定代表人}
company.capital: {en: Registered capital, zh: 注册资本}
company.founded_on: {en: Founded, zh: 成立日期}
company.province: {en: Province, zh: 所在省份}
company.industry: {en: Industry code, zh: 行业代码}
company.as_of: {en: Registration as of, zh: 工商数据日期}
company.head_office: {en: Head office, zh: 总公司}

summary.title: {en: Summary, zh: 报告摘要}
summary.score: {en: Risk score, zh: 风险评分}
summary.key_facts: {en: Key facts, zh: 企业概况}
summary.red_flags:
  en: "Red flags, which raise the level whatever the score: {flags}."
  zh: "重大风险提示（不论评分高低，均上调风险等级）：{flags}。"
summary.no_red_flags: {en: No red flags in the records that were checked., zh: 已核查的记录中未发现重大风险事项。}
summary.red_flags_unknown:
  en: Some risk records were not checked or are out of date, so red flags cannot be ruled out.
  zh: 部分风险信息未核查或数据已过期，无法排除重大风险事项。
summary.flag: {en: "{label} ({count:,})", zh: "{label} {count:,} 条"}

breakdown.title: {en: Score breakdown, zh: 评分明细}
breakdown.caption: {en: "Records × weight, capped at 100", zh: 记录数 × 权重，100 分封顶}
breakdown.input: {en: Input, zh: 评分指标}
breakdown.coverage: {en: Coverage, zh: 核查情况}
breakdown.records: {en: Records, zh: 记录数}
breakdown.weight: {en: Weight, zh: 权重}
breakdown.points: {en: Points, zh: 得分}
breakdown.recent: {en: "last {years} years", zh: "近 {years} 年"}
breakdown.capped: {en: "{points} points, capped at 100", zh: "合计 {points} 分，100 分封顶"}
breakdown.roles:
  en: "Litigation in the last 3 years: defendant in {defendant}, plaintiff in {plaintiff}, other or unknown role in {other}."
  zh: "近 3 年诉讼：作为被告 {defendant} 件，作为原告 {plaintiff} 件，其他或身份不明 {other} 件。"

coverage.current: {en: Checked, zh: 已核查}
coverage.stale: {en: Out of date, zh: 数据已过期}
coverage.unchecked: {en: Not checked, zh: 未核查}

records.none: {en: No records found, zh: 未查到记录}
records.one: {en: 1 record, zh: 1 条}
records.many: {en: "{count:,} records", zh: "{count:,} 条"}
records.undetermined: {en: Not determined, zh: 无法确定}
records.partial: {en: Partly checked, zh: 未全部核查}
records.minimum: {en: "{count:,} or more", zh: "至少 {count:,} 条"}
records.truncated:
  en: "Showing the first {listed_count:,} of {total_count:,} records. The rest are in the Diligo app."
  zh: "共 {total_count:,} 条，此处列示前 {listed_count:,} 条，其余请在 Diligo 应用中查看。"
records.number: {en: "#", zh: 序号}
records.source: {en: Source, zh: 数据来源}
records.source_as_of: {en: "{source}, as of {as_of}", zh: "{source}，截至 {as_of}"}
records.removal: {en: Current standing, zh: 当前状态}
removal.resolved: {en: Resolved, zh: 已解除}
removal.unpublished: {en: No longer published, zh: 已不再公示}
removal.left_top_ten: {en: Left the top ten and may still hold shares, zh: 退出前十大股东，可能仍持股}
removal.replaced: {en: Replaced, zh: 已变更}

sources.title: {en: Sources and coverage, zh: 数据来源与核查范围}
sources.heading: {en: Sources, zh: 数据来源}
sources.name: {en: Source, zh: 来源}
sources.as_of: {en: Data as of, zh: 数据日期}
sources.dimension_count: {en: Dimensions, zh: 覆盖维度数}
gaps.unchecked: {en: What was not checked, zh: 未核查事项}
gaps.unchecked_note:
  en: No source has fully checked the company in these dimensions. This does not mean that it has no records.
  zh: 以下维度暂无数据源完整核查该企业，不代表该企业不存在相关记录。
gaps.none: {en: Every dimension in this report was checked., zh: 本报告所列维度均已核查。}
gaps.stale: {en: What is out of date, zh: 数据已过期事项}
gaps.stale_note:
  en: The latest check is over 30 days old, or its source is overdue. Newer records may exist.
  zh: 以下维度最近一次核查已超过 30 天，或数据源未按期更新，可能存在更新的记录。
gaps.omitted_groups:
  en: "Left out of this report on request: {groups}."
  zh: "按所选范围，本报告未包含：{groups}。"
method.title: {en: How this report is made, zh: 编制说明}
method.score:
  en: >-
    The score adds each input's current records times its weight, up to 100, whichever sections the
    report includes. It uses every record, including those that are not listed.
  zh: 风险评分为各项指标的当前记录数乘以权重之和，100 分封顶。评分依据全部记录计算，不受报告范围及列示条数影响。
method.level:
  en: >-
    The level is low from 0 to 29, medium from 30 to 59 and high from 60, leaving out cases that the
    company brought. Red flags raise it. A low level is shown as Incomplete data when a score input
    was not checked or is out of date.
  zh: 0–29 分为低风险，30–59 分为中风险，60 分及以上为高风险，企业作为原告的案件不计入等级；存在重大风险事项时上调等级。评分指标未核查或数据已过期时，不评为低风险，而显示“数据不完整”。
method.ownership:
  en: >-
    Control follows holdings over 50%, adding the stakes that one party controls. A total stake
    multiplies along each chain and adds across chains. Voting agreements and undisclosed nominee
    holdings are not visible in public records.
  zh: 实际控制人沿超过 50% 的持股逐层追溯，同一主体控制的股权合并计算；合计持股比例为各路径持股比例逐层相乘后加总。公开记录无法反映一致行动协议及未披露的股权代持。
method.records:
  en: >-
    All statements are derived from the records by fixed rules. Names and record text appear as
    published. A dash means that the source gives no value.
  zh: 报告结论均由固定规则依据记录得出。名称及记录内容按公示原文列示，“–”表示数据源未提供该项。

mail.subject: {en: "Due-diligence report: {company}", zh: "企业尽职调查报告：{company}"}
mail.score: {en: "{score} out of 100", zh: "{score} 分（满分 100 分，分数越高风险越高）"}
mail.body:
  en: |
    The due-diligence report on {company} ({credit_code}) is attached.

    Risk level: {level}
    Risk score: {score}

    The report's last section lists its sources and what was not checked.

    Diligo
  zh: |
    {company}（{credit_code}）的尽职调查报告已生成，请查收附件。

    风险等级：{level}
    风险评分：{score}

    数据来源及未核查事项见报告最后一节。

    Diligo
push.ready: {en: "Your report on {company} is ready.", zh: "{company}的尽调报告已生成。"}
push.failed: {en: "Your report on {company} could not be generated.", zh: "{company}的尽调报告生成失败。"}
