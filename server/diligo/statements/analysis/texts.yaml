separator.item: {en: ", ", zh: 、}
separator.clause: {en: "; ", zh: ；}
separator.sentence: {en: " ", zh: ""}
period.year: { en: "{period}", zh: "{year}年度" }
period.january: { en: "January {year}", zh: "{year}年1月" }
period.months: { en: "{year} (months 1–{month_count})", zh: "{year}年1–{month_count}月" }
prior.balance: {en: "{label} (opening)", zh: "{label}（年初）"}
prior.flow: {en: "{label} (a year earlier)", zh: "{label}（上年同期）"}

formula.current_ratio: {en: Current assets ÷ current liabilities, zh: 流动资产 ÷ 流动负债}
formula.debt_ratio: {en: Total liabilities ÷ total assets, zh: 负债总额 ÷ 资产总额}
formula.roe: {en: Net profit ÷ average equity, zh: 净利润 ÷ 平均所有者权益}
formula.gross_margin: {en: (Revenue − cost of sales) ÷ revenue, zh: （营业收入 − 营业成本）÷ 营业收入}
formula.receivable_turnover: {en: Revenue ÷ average receivables, zh: 营业收入 ÷ 应收账款平均余额}
formula.quick_ratio:
  en: (Current assets − inventory) ÷ current liabilities
  zh: （流动资产 − 存货）÷ 流动负债
formula.inventory_turnover: {en: Cost of sales ÷ average inventory, zh: 营业成本 ÷ 存货平均余额}
formula.net_margin: {en: Net profit ÷ revenue, zh: 净利润 ÷ 营业收入}
formula.roa: {en: Net profit ÷ average total assets, zh: 净利润 ÷ 平均资产总额}
formula.interest_cover:
  en: (Profit before tax + interest expense) ÷ interest expense
  zh: （利润总额 + 利息费用）÷ 利息费用
formula.cash_flow_cover: {en: Operating cash flow ÷ net profit, zh: 经营活动现金流量净额 ÷ 净利润}
formula.revenue_growth:
  en: Change in revenue ÷ revenue a year earlier
  zh: 营业收入增加额 ÷ 上年同期营业收入
formula.profit_growth:
  en: Change in net profit ÷ net profit a year earlier
  zh: 净利润增加额 ÷ 上年同期净利润
formula.asset_growth:
  en: Change in total assets ÷ opening total assets
  zh: 资产增加额 ÷ 年初资产总额

reason.missing: {en: "Missing: {items}.", zh: "缺少科目：{items}。"}
reason.zero_denominator: {en: "The denominator is zero: {label}.", zh: "分母为零：{label}。"}
reason.negative_equity:
  en: Opening or closing equity is negative, so the ratio would mislead.
  zh: 年初或期末所有者权益为负，该指标无参考意义。
reason.negative_base:
  en: "{label} is negative, so the ratio would mislead."
  zh: "{label}为负，该指标无参考意义。"
unreliable:
  en: "Unreliable: it rests on an implausible figure."
  zh: 所用数据存在异常，该指标不可靠。
note.closing_balance:
  en: Uses the closing balance, as there is no opening balance.
  zh: 缺少年初数，按期末余额计算。
note.annualized:
  en: "Annualized from {month_count} of 12 months, without seasonal adjustment."
  zh: "已按 {month_count} 个月数据年化，未考虑季节性因素。"
note.since_year_start:
  en: Since the start of the year, so not ranked against annual benchmarks.
  zh: 为较年初的增幅，不与年度行业值比较。

unchecked:
  en: "Not checked, for lack of comparable figures: {items}."
  zh: "因缺少可比数据，未能判断是否存在以下情况：{items}。"
negative_equity.title: {en: Negative equity, zh: 资不抵债}
negative_equity.text:
  en: "Equity is {total_equity}: the assets do not cover the liabilities."
  zh: "所有者权益为{total_equity}，资产已不足以覆盖负债。"
negative_equity.advice:
  en: Ask how the shareholders will restore the capital, and verify the collateral and guarantors.
  zh: 了解股东增资或债务重组安排，核实抵质押物及保证人的代偿能力。
net_loss.title: {en: Net loss, zh: 经营亏损}
net_loss.text: {en: "Net profit for the period is {net_profit}.", zh: "本期净利润为{net_profit}。"}
net_loss.advice:
  en: Establish whether the loss is recurring, and what will repay the debt.
  zh: 查明亏损原因及是否持续，落实第一还款来源。
profit_without_cash_flow.title: {en: Profit without cash flow, zh: 利润缺乏现金流支撑}
profit_without_cash_flow.text:
  en: "Operating cash flow of {operating_cash_flow} is less than half the net profit of {net_profit}."
  zh: "净利润{net_profit}，经营活动现金流量净额为{operating_cash_flow}，不足净利润的一半。"
profit_without_cash_flow.advice:
  en: Reconcile revenue with bank statements and VAT returns.
  zh: 结合银行流水和增值税纳税申报表，核实收入真实性及回款情况。
receivables_outgrowing_revenue.title: {en: Receivables outgrowing revenue, zh: 应收账款增速明显高于收入}
receivables_outgrowing_revenue.text:
  en: "Receivables grew {accounts_receivable_growth} to {accounts_receivable}, while revenue changed by {revenue_growth}."
  zh: "应收账款较年初增长{accounts_receivable_growth}，达{accounts_receivable}，同期营业收入增长率为{revenue_growth}。"
receivables_outgrowing_revenue.advice:
  en: Ask for the ageing schedule, the five largest debtors and collections since the period's end.
  zh: 索取账龄分析表和前五大欠款方明细，核查期后回款。
working_capital_deficit.title: {en: Negative working capital, zh: 营运资金为负}
working_capital_deficit.text:
  en: "Current liabilities of {current_liabilities} exceed current assets of {current_assets}."
  zh: "流动负债{current_liabilities}，高于流动资产{current_assets}。"
working_capital_deficit.advice:
  en: Ask for the debt maturity schedule, and check whether short-term loans fund long-term assets.
  zh: 索取债务到期明细，关注是否存在短贷长用。
large_other_receivables.title: {en: Large other receivables, zh: 其他应收款占比偏高}
large_other_receivables.text:
  en: "Other receivables of {other_receivables} are 10% or more of total assets of {total_assets}."
  zh: "其他应收款{other_receivables}，占资产总额（{total_assets}）的比例达10%及以上。"
large_other_receivables.advice:
  en: Ask who owes them, and check whether shareholders or related parties are using the funds.
  zh: 索取往来明细，核查是否存在股东或关联方占用资金、抽逃出资。
negative_amount.title: {en: "Negative figure: {label}", zh: "{label}为负数"}
negative_amount.text:
  en: "The statement shows {amount} for an item that should not be negative."
  zh: "报表列示为{amount}，该科目通常不应为负数。"
negative_amount.advice:
  en: >-
    Check the source. If it is right, ask for the ledger: prepayments or advances may have been
    netted off, which understates both assets and liabilities.
  zh: 请先核对原件；如确为负数，应索取明细账，核实预收、预付等往来款是否未作重分类，导致资产和负债同时被低估。
above_subtotal.title: {en: "Larger than its subtotal: {label}", zh: "{label}大于所属合计数"}
above_subtotal.text:
  en: "{label} is {amount}, but {subtotal_label} is only {subtotal}."
  zh: "{label}为{amount}，而{subtotal_label}仅为{subtotal}。"
above_subtotal.advice:
  en: Check both figures and their unit against the source, and look for a negative item.
  zh: 请对照原件核对两项金额及单位，并检查是否有其他科目以负数列示。

trend.closing_balance:
  en: "Some returns and turnovers use closing balances, for lack of opening ones, in {periods}."
  zh: "{periods}缺少年初数，部分收益率、周转率按期末余额计算。"
trend.exclusions: {en: "Left out of the trend: {items}.", zh: "未纳入趋势比较：{items}。"}
trend.other_currency: {en: "{period} (another currency)", zh: "{period}（币种不同）"}
trend.other_period_type: {en: "{period} (another period length)", zh: "{period}（期间长度不同）"}
trend.duplicate_period: {en: "{period} (a second statement)", zh: "{period}（同期重复报表）"}
