financial.title: {en: Financial analysis report, zh: 企业财务分析报告}
financial.period: {en: Period, zh: 报告期}
financial.industry: { en: Industry, zh: 所属行业 }
financial.unit.yuan: { en: Amounts in yuan., zh: 金额单位：人民币元。 }
financial.unit.other: { en: "Amounts in {currency}.", zh: "金额单位：{currency}。" }
financial.separator: {en: ", ", zh: ，}
financial.cover_note:
  en: >-
    Confidential. This report analyses figures that the user supplied. Diligo has not audited or
    verified them. It supports a credit decision and does not replace verification with the company.
  zh: 内部资料。本报告依据用户提供的财务数据编制，相关数据未经 Diligo 审计或核实，仅供授信决策参考，不能替代向企业的实地核查。
financial.key_figures: {en: Key figures, zh: 主要财务数据}
financial.key_ratios: {en: Ratios against the industry, zh: 核心指标行业对比}
financial.not_provided: {en: Not provided, zh: 未提供}

financial.summary.figures: {en: "For {period}, the statement shows {items}.", zh: "{period}报表显示，{items}。"}
financial.summary.revenue: {en: "revenue of {value}", zh: "营业收入{value}"}
financial.summary.net_profit: {en: "net profit of {value}", zh: "净利润{value}"}
financial.summary.total_assets: {en: "total assets of {value}", zh: "资产总额{value}"}
financial.summary.debt_ratio: {en: "a debt ratio of {value}", zh: "资产负债率{value}"}
financial.summary.ranked:
  en: "Ratios better than the industry median: {better_count} of {count} compared."
  zh: "可与行业比较的 {count} 项指标中，{better_count} 项优于行业中位数。"
financial.summary.not_ranked:
  en: No ratio could be compared with an industry benchmark.
  zh: 暂无可与行业基准比较的指标。
financial.summary.top_quartile: {en: "Top quartile: {items}.", zh: "{items}居行业前 25%。"}
financial.summary.bottom_quartile: {en: "Bottom quartile: {items}.", zh: "{items}居行业后 25%。"}
financial.summary.signs: {en: "Warning signs: {items}.", zh: "需关注：{items}。"}
financial.summary.no_signs: {en: No warning sign was found., zh: 未发现财务预警信号。}
financial.summary.some_unchecked:
  en: The figures provided raise no warning sign, but they were too few for some checks.
  zh: 已提供的数据未触发预警，但部分事项因数据不足未能核查。

financial.balance.balanced:
  en: "Balanced: total assets equal liabilities plus equity within 1%."
  zh: 报表平衡：资产总额与负债、所有者权益之和的差异在 1% 以内。
financial.balance.unbalanced:
  en: "Not balanced: total assets differ from liabilities plus equity by {amount}, more than 1%."
  zh: "报表不平：资产总额与负债、所有者权益之和相差{amount}，超过 1%。"
financial.balance.unknown:
  en: "Balance not checked: total assets, liabilities or equity is missing."
  zh: 缺少资产、负债或所有者权益合计数，未进行平衡校验。

financial.signs.title: {en: Warning signs, zh: 财务预警}
financial.advice: {en: "Next step: {advice}", zh: "核查建议：{advice}"}
financial.further_ratios.title: {en: Further ratios, zh: 其他指标行业对比}
financial.trend.title: {en: Trend, zh: 历年趋势}
financial.trend.single:
  en: No comparable period of this company has been analysed.
  zh: 该企业暂无其他已分析的可比期间报表。
financial.trend.note:
  en: "A dash marks a missing, undefined or unreliable value."
  zh: "横线表示数据缺失、无法计算或不可靠。"
financial.calculations.title: {en: Calculations, zh: 指标计算过程}
financial.calculations.note:
  en: "An average is the mean of the opening and closing balances."
  zh: "平均余额为年初数与期末数的算术平均值。"
financial.items.title: {en: Line items, zh: 报表科目}
financial.items.note:
  en: >-
    The prior value is the opening balance for a balance-sheet item, and the
    same period a year earlier for other items. A dash marks a value that was not provided.
  zh: "资产负债表科目的上期数为年初数，其他科目为上年同期数。横线表示未提供。"
financial.origin.recognized: {en: Read from the file, zh: 自动识别}
financial.origin.confirmed: {en: "Read, then confirmed", zh: 识别后人工确认}
financial.origin.typed: {en: Typed by the user, zh: 人工录入}

financial.column.ratio: {en: Ratio, zh: 指标}
financial.column.position: {en: Position, zh: 行业位置}
financial.column.company: {en: Company, zh: 本企业}
financial.column.band: {en: 25th–75th percentile, zh: 25–75 分位区间}
financial.column.p25: {en: 25th percentile, zh: 25 分位}
financial.column.median: {en: Median, zh: 中位数}
financial.column.p75: {en: 75th percentile, zh: 75 分位}
financial.column.item: {en: Item, zh: 项目}
financial.column.origin: {en: Origin, zh: 数据来源}
financial.column.value: {en: Current, zh: 本期数}
financial.column.prior_value: {en: Prior, zh: 上期数}

financial.unavailable: {en: n/a, zh: 不适用}
financial.unreliable: {en: Unreliable, zh: 数据存疑}
financial.no_benchmark: {en: No industry benchmark, zh: 暂无行业基准}
financial.reason.missing: {en: Item missing, zh: 缺少科目}
financial.reason.zero_denominator: {en: Zero denominator, zh: 分母为零}
financial.reason.negative_equity: {en: Negative equity, zh: 所有者权益为负}
financial.reason.negative_base: {en: Negative denominator, zh: 分母为负}
financial.note.closing_balance: {en: closing balance, zh: 按期末余额}
financial.note.annualized: {en: annualized, zh: 年化}
financial.note.since_year_start: {en: year to date, zh: 较年初}
financial.position.top_quartile: {en: Top quartile, zh: 行业前 25%}
financial.position.better_than_median: {en: Better than median, zh: 优于中位数}
financial.position.at_median: {en: At the median, zh: 与中位数持平}
financial.position.worse_than_median: {en: Worse than median, zh: 差于中位数}
financial.position.bottom_quartile: {en: Bottom quartile, zh: 行业后 25%}

financial.mail.subject:
  en: "Financial analysis report: {company}, {period}"
  zh: "企业财务分析报告：{company}（{period}）"
financial.mail.body:
  en: |
    The financial analysis report on {company} ({credit_code}) for {period} is attached.

    It rests on figures that the user supplied, which Diligo has not verified.

    Diligo
  zh: |
    {company}（{credit_code}）{period}财务分析报告已生成，请查收附件。

    报告依据用户提供的财务数据编制，相关数据未经 Diligo 核实。

    Diligo
financial.push.ready:
  en: "Your financial report on {company} is ready."
  zh: "{company}的财务分析报告已生成。"
financial.push.failed:
  en: "Your financial report on {company} could not be generated."
  zh: "{company}的财务分析报告生成失败。"
