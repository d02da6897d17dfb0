# The chart of accounts, in statement order.
#   label      shown to users; an account without one serves only the subtotal checks
#   subtotal   the account that contains it
#   variants   printed labels, best first; numbering, 其中/加/减, brackets and spaces are ignored,
#              and traditional characters are compared as simplified ones
#   fallbacks  labels of a wider or narrower amount, used only without a variant
#   is_cost    reduces profit; a statement that prints costs in parentheses has the sign reversed

balance_sheet:
  cash:
    label: { en: Cash, zh: 货币资金 }
    subtotal: current_assets
    variants: [货币资金, Cash and cash equivalents, Cash and bank balances, Cash at bank and on hand, Monetary funds, Cash]
    fallbacks: [现金及现金等价物, 现金及等价物, 银行结余及现金, 现金及银行结余, 现金及银行存款, 货币资金及交易性金融资产]
  accounts_receivable:
    label: { en: Accounts receivable, zh: 应收账款 }
    subtotal: current_assets
    variants: [应收账款净额, 应收账款, 应收帐款净额, 应收帐款, 贸易应收款项, 贸易应收款, 应收贸易账款, Accounts receivable net, Accounts receivable, Trade receivables, Trade accounts receivable]
    fallbacks: [应收票据及应收账款, 应收账款及票据, 应收账款及应收票据, 应收票据及账款, 贸易应收款项及应收票据, 经营性应收款项, 应收款项, Trade and other receivables, Trade and bills receivables, Receivables]
  other_receivables:
    label: { en: Other receivables, zh: 其他应收款 }
    subtotal: current_assets
    variants: [其他应收款合计, 其他应收款, 其它应收款, Other receivables]
  inventory:
    label: { en: Inventory, zh: 存货 }
    subtotal: current_assets
    variants: [存货净额, 存货, Inventories, Inventory, Inventories net, Inventory net]
  current_assets:
    label: { en: Total current assets, zh: 流动资产合计 }
    subtotal: total_assets
    variants: [流动资产合计, 流动资产总计, 流动资产总额, 流动资产总值, 流动资产小计, Total current assets, 流动资产, Current assets]
  non_current_assets:
    variants: [非流动资产合计, 非流动资产总计, 非流动资产总额, 非流动资产总值, 非流动资产小计, Total non-current assets, 非流动资产, Non-current assets]
  total_assets:
    label: { en: Total assets, zh: 资产总计 }
    variants: [资产总计, 资产合计, 资产总额, 资产总值, 总资产, Total assets]
  short_term_borrowings:
    label: { en: Short-term borrowings, zh: 短期借款 }
    subtotal: current_liabilities
    variants: [短期借款, 短期贷款, 短期银行借款, Short-term borrowings, Short-term loans, Short-term debt]
  accounts_payable:
    label: { en: Accounts payable, zh: 应付账款 }
    subtotal: current_liabilities
    variants: [应付账款, 应付帐款, 贸易应付款项, 贸易应付款, 应付贸易账款, Accounts payable, Trade payables]
    fallbacks: [应付票据及应付账款, 应付账款及票据, 应付账款及应付票据, 应付票据及账款, 经营性应付款项, Trade and other payables]
  other_payables:
    label: { en: Other payables, zh: 其他应付款 }
    subtotal: current_liabilities
    variants: [其他应付款合计, 其他应付款, 其它应付款, Other payables]
  current_liabilities:
    label: { en: Total current liabilities, zh: 流动负债合计 }
    subtotal: total_liabilities
    variants: [流动负债合计, 流动负债总计, 流动负债总额, 流动负债小计, Total current liabilities, 流动负债, Current liabilities]
  long_term_borrowings:
    label: { en: Long-term borrowings, zh: 长期借款 }
    subtotal: total_liabilities
    variants: [长期借款, 长期贷款, 长期银行借款, Long-term borrowings, Long-term loans, Long-term debt, Long-term debt net]
  non_current_liabilities:
    variants: [非流动负债合计, 非流动负债总计, 非流动负债总额, 非流动负债小计, 长期负债合计, Total non-current liabilities, 非流动负债, Non-current liabilities]
  total_liabilities:
    label: { en: Total liabilities, zh: 负债合计 }
    variants: [负债合计, 负债总计, 负债总额, 总负债, Total liabilities]
  mezzanine_equity:
    variants: [夹层权益, Mezzanine equity, Total mezzanine equity, Redeemable convertible preferred stock, Redeemable preferred stock, Redeemable noncontrolling interests]
  parent_equity:
    variants: [归属于母公司所有者权益合计, 归属于母公司股东权益合计, 归属于母公司股东的权益合计, 归属于母公司股东的权益, 归属于母公司股东权益, 归属母公司股东权益, 归属于母公司所有者权益]
  minority_interests:
    variants: [少数股东权益, 非控制性权益, 非控股权益, Non-controlling interests, Minority interests]
  total_equity:
    label: { en: Total equity, zh: 所有者权益合计 }
    variants: [所有者权益合计, 股东权益合计, 所有者权益或股东权益合计, 所有者权益总计, 权益合计, 权益总额, 总权益, Total equity, 股东权益总额, Total stockholders' equity, Total shareholders' equity, Total owners' equity, Total stockholders' deficit]
    fallbacks: [权益总计, 净资产, 净资产合计, 资产净值, 所有者权益, 股东权益, Net assets]
  liabilities_and_equity:
    variants: [负债和所有者权益总计, 负债和所有者权益合计, 负债及所有者权益总计, 负债及所有者权益合计, 负债和股东权益总计, 负债和股东权益合计, 负债及股东权益总计, 负债及股东权益合计, 负债和所有者权益, 负债和股东权益, 负债及权益总额, 权益及负债总额, 负债、夹层权益及权益总额, Total liabilities and equity, Total equity and liabilities, Total liabilities and stockholders' equity, Total liabilities and shareholders' equity]

income_statement:
  total_revenue:
    variants: [营业总收入]
  revenue:
    label: { en: Revenue, zh: 营业收入 }
    variants: [营业收入, 主营业务收入, Total revenue, Total revenues, Total net sales, Revenue from operations, Operating revenue, 收入, 营业额, 销售收入, Revenue, Revenues, Net revenue, Net revenues, Net sales]
    fallbacks: [营业总收入, 收入合计, 收益]
  total_operating_costs:
    is_cost: true
    variants: [营业总成本, 营业总支出]
  cost_of_sales:
    label: { en: Cost of sales, zh: 营业成本 }
    is_cost: true
    variants: [营业成本, 主营业务成本, 销售成本, Total cost of revenue, Total cost of revenues, Total cost of sales, 收入成本, Cost of sales, Cost of revenue, Cost of revenues, Cost of goods sold]
  gross_profit:
    variants: [毛利, 毛利润, 主营业务利润, Gross profit]
  finance_costs:
    is_cost: true
    variants: [财务费用]
  interest_expense:
    label: { en: Interest expense, zh: 利息费用 }
    is_cost: true
    variants: [利息费用, Interest expense, Interest expenses]
    fallbacks: [财务费用, 融资成本, 财务成本, Finance costs]
  operating_profit:
    variants: [营业利润, 经营利润, 经营溢利, Operating profit, Operating income, Income from operations, Loss from operations]
  profit_before_tax:
    label: { en: Profit before tax, zh: 利润总额 }
    variants: [利润总额, 税前利润, 除税前利润, 除税前溢利, 除所得税前利润, Profit before tax, Profit before income tax, Profit before taxation, Income before income taxes, Income before provision for income taxes, Loss before income taxes, Loss before tax]
  income_tax:
    is_cost: true
    variants: [所得税费用, 所得税, 所得税开支, Income tax expense, Income tax, Provision for income taxes, Total tax expense]
  net_profit:
    label: { en: Net profit, zh: 净利润 }
    variants: [净利润, 合并净利润, 税后利润, 净亏损, 年度利润, 年内利润, 期内利润, 年内溢利, 期内溢利, 年度溢利, Net profit, Net income, Net loss, Profit for the year, Profit for the period, Loss for the year, Loss for the period]
  parent_profit:
    variants: [归属于母公司所有者的净利润, 归属于母公司股东的净利润, 归属母公司净利润, 归属于母公司净利润]
  minority_profit:
    variants: [少数股东损益]

cash_flow_statement:
  operating_inflows:
    variants: [经营活动现金流入小计]
  operating_outflows:
    variants: [经营活动现金流出小计]
  operating_cash_flow:
    label: { en: Operating cash flow, zh: 经营活动产生的现金流量净额 }
    variants: [经营活动产生的现金流量净额, 经营活动现金流量净额, 经营活动产生的现金净额, 经营活动所得现金净额, 经营活动所用现金净额, 经营活动使用的现金流量净额, 经营活动现金净流量, 经营活动现金流, 经营活动产生的现金流量, Net cash provided by operating activities, Net cash used in operating activities, Net cash from operating activities, Net cash generated from operating activities, Net cash flows from operating activities]
  investing_cash_flow:
    variants: [投资活动产生的现金流量净额, 投资活动现金流量净额, 投资活动所用现金净额, 投资活动现金流, Net cash provided by investing activities, Net cash used in investing activities]
  financing_cash_flow:
    variants: [筹资活动产生的现金流量净额, 筹资活动现金流量净额, 融资活动产生的现金流量净额, 筹资活动现金流, Net cash provided by financing activities, Net cash used in financing activities]
  net_cash_change:
    variants: [现金及现金等价物净增加额, 现金净增加额]
