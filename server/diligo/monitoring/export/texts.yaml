companies.title: {en: Watch list, zh: 监控企业}
changes.title: {en: Changes, zh: 期间变动}
notes.title: {en: Notes, zh: 说明}

column.company: {en: Company, zh: 企业名称}
column.credit_code: {en: Credit code, zh: 统一社会信用代码}
column.status: {en: Status, zh: 登记状态}
column.level: {en: Risk level, zh: 风险等级}
column.score: {en: Risk score, zh: 风险评分}
column.red_flags: {en: Red flags, zh: 重大风险提示}
column.unchecked: {en: Not checked, zh: 未核查}
column.stale: {en: Out of date, zh: 数据已过期}
column.change_count: {en: Changes in the period, zh: 期间变动数}
column.high_count: {en: Of which high severity, zh: 其中重大变动}
column.period: {en: Period monitored, zh: 期间监控情况}
column.watched_on: {en: Monitored since, zh: 开始监控日期}
column.registration_as_of: {en: Registration as of, zh: 工商数据日期}
column.dimension_as_of: {en: "{label} as of", zh: "{label}数据日期"}
column.detected_at: {en: Detected, zh: 发现时间}
column.event_date: {en: Event date, zh: 事件日期}
column.dimension: {en: Category, zh: 变动类别}
column.severity: {en: Severity, zh: 重要程度}
column.summary: {en: What happened, zh: 变动内容}
column.values: {en: Before and after, zh: 变更前后}
column.remark: {en: Remark, zh: 备注}
column.item: {en: Item, zh: 项目}
column.detail: {en: Detail, zh: 内容}

unchecked: {en: Not checked, zh: 未核查}
not_stated: {en: Not stated, zh: 未载明}
severity.info: {en: Information, zh: 一般}
red_flags.none: {en: None in the checked records, zh: 已核查记录中未发现}
red_flags.unknown: {en: Cannot be ruled out, zh: 无法排除}
period.whole: {en: Whole period, zh: 全期间}
period.partial: {en: "Only since {date}", zh: "仅 {date} 起"}
historical: {en: Newly collected historical record, zh: 新收录的历史记录}
value_change: {en: "{label}: {before} → {after}", zh: "{label}：{before} → {after}"}

notes.period: {en: Period, zh: 统计期间}
notes.created: {en: Exported (Beijing time), zh: 导出时间（北京时间）}
notes.levels:
  en: >-
    Levels and scores are those at the time of export. "Incomplete data" is not a low risk: a score
    input was not checked or is out of date, so the score may be too low. A branch's level leaves
    out its head office's risk.
  zh: 风险等级和评分为导出时的结果。“数据不完整”不等于低风险：部分评分指标未核查或数据已过期，评分可能偏低。分支机构的风险等级不含总公司的风险。
notes.coverage:
  en: Score inputs and red-flag categories that no source has checked for the company.
  zh: 尚无数据来源对该企业核查过的评分指标及重大风险类别。
notes.changes:
  en: >-
    Changes detected in the period while the company was monitored. Records that existed before
    monitoring started, and categories that were not checked, are not counted.
  zh: 仅统计期间内且处于监控状态时发现的变动，不含开始监控前已有的记录及未核查的类别。
