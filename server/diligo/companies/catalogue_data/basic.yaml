business_registration:
  label: {en: Business registration, zh: 工商信息}
  severity: medium
  origin: imported
  identity_fields: [credit_code]
  title_field: credit_code
  date_field: approved_on
  status_field: registration_status
  preview_fields: [company_type, registered_capital, registered_address]
  fields:
    credit_code: {type: text, en: Unified social credit code, zh: 统一社会信用代码}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    company_type: {type: text, en: Company type, zh: 企业类型}
    registered_capital: {type: money, en: Registered capital, zh: 注册资本}
    paid_in_capital: {type: money, en: Paid-in capital, zh: 实缴资本}
    registered_address: {type: text, en: Registered address, zh: 注册地址}
    business_scope: {type: text, en: Business scope, zh: 经营范围}
    authority: {type: text, en: Registration authority, zh: 登记机关}
    approved_on: {type: date, en: Approval date, zh: 核准日期}

legal_representative:
  label: {en: Legal representative, zh: 法定代表人}
  severity: medium
  origin: imported
  identity_fields: [representative]
  title_field: representative
  date_field: appointed_on
  is_whole_list: true
  history_dimension: former_legal_representatives
  preview_fields: [position, representative_type]
  fields:
    representative: {type: party, en: Name, zh: 姓名}
    representative_type: {type: text, en: Representative type, zh: 代表人类型}
    position: {type: text, en: Position, zh: 职务}
    appointed_on: {type: date, en: Appointed on, zh: 任职日期}

officers:
  label: {en: Directors and senior officers, zh: 主要人员}
  severity: low
  origin: imported
  identity_fields: [officer, position]
  title_field: officer
  date_field: appointed_on
  is_whole_list: true
  history_dimension: former_officers
  preview_fields: [position, share_ratio]
  fields:
    officer: {type: party, en: Name, zh: 姓名}
    position: {type: text, en: Position, zh: 职务}
    share_ratio: {type: percent, en: Stake, zh: 持股比例}
    appointed_on: {type: date, en: Appointed on, zh: 任职日期}

branches:
  label: {en: Branches, zh: 分支机构}
  severity: low
  origin: imported
  identity_fields: [branch]
  title_field: branch
  date_field: founded_on
  status_field: registration_status
  preview_fields: [manager, region]
  fields:
    branch: {type: party, en: Branch, zh: 分支机构名称}
    manager: {type: party, en: Person in charge, zh: 负责人}
    region: {type: text, en: Region, zh: 地区}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    founded_on: {type: date, en: Founded on, zh: 成立日期}

head_office:
  label: {en: Head office, zh: 总公司}
  severity: low
  origin: derived
  identity_fields: [head_office]
  title_field: head_office
  date_field: founded_on
  status_field: registration_status
  preview_fields: [representative, registered_capital]
  fields:
    head_office: {type: party, en: Head office, zh: 总公司名称}
    representative: {type: party, en: Legal representative, zh: 法定代表人}
    registered_capital: {type: money, en: Registered capital, zh: 注册资本}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    founded_on: {type: date, en: Founded on, zh: 成立日期}

annual_reports:
  label: {en: Annual reports, zh: 企业年报}
  severity: info
  origin: imported
  identity_fields: [report_year]
  title_field: report_year
  date_field: published_on
  status_field: operating_status
  preview_fields: [revenue, net_profit, employee_count]
  fields:
    report_year: {type: integer, en: Reporting year, zh: 报告年度}
    operating_status: {type: text, en: Operating status, zh: 经营状态}
    employee_count: {type: integer, en: Employees, zh: 从业人数}
    total_assets: {type: money, en: Total assets, zh: 资产总额}
    total_liabilities: {type: money, en: Total liabilities, zh: 负债总额}
    revenue: {type: money, en: Total revenue, zh: 营业总收入}
    net_profit: {type: money, en: Net profit, zh: 净利润}
    tax_paid: {type: money, en: Tax paid, zh: 纳税总额}
    published_on: {type: date, en: Published on, zh: 公示日期}

social_insurance:
  label: {en: Social insurance, zh: 社保信息}
  severity: info
  origin: imported
  identity_fields: [report_year, insurance_type]
  title_field: insurance_type
  date_field: published_on
  preview_fields: [report_year, insured_count, arrears_amount]
  fields:
    report_year: {type: integer, en: Reporting year, zh: 报告年度}
    insurance_type: {type: text, en: Insurance type, zh: 险种}
    insured_count: {type: integer, en: Insured employees, zh: 参保人数}
    contribution_base: {type: money, en: Contribution base, zh: 单位缴费基数}
    paid_amount: {type: money, en: Paid in the period, zh: 本期实际缴费金额}
    arrears_amount: {type: money, en: Accumulated arrears, zh: 单位累计欠缴金额}
    published_on: {type: date, en: Published on, zh: 公示日期}

contact_details:
  label: {en: Contact details, zh: 联系方式}
  severity: info
  origin: imported
  identity_fields: [contact_type, contact_value]
  title_field: contact_value
  preview_fields: [contact_type, source]
  fields:
    contact_type: {type: text, en: Type, zh: 类型}
    contact_value: {type: text, en: Contact, zh: 联系方式}
    source: {type: text, en: Taken from, zh: 来源}

listing_details:
  label: {en: Stock listing, zh: 上市信息}
  severity: low
  origin: imported
  identity_fields: [exchange, stock_code]
  title_field: stock_name
  date_field: listed_on
  status_field: listing_status
  preview_fields: [stock_code, exchange]
  fields:
    stock_code: {type: text, en: Stock code, zh: 股票代码}
    stock_name: {type: text, en: Stock name, zh: 股票简称}
    exchange: {type: text, en: Stock exchange, zh: 上市交易所}
    listing_status: {type: text, en: Listing status, zh: 上市状态}
    total_share_count: {type: integer, en: Total shares, zh: 总股本}
    funds_raised: {type: money, en: Funds raised, zh: 募集资金}
    listed_on: {type: date, en: Listed on, zh: 上市日期}

financial_summaries:
  label: {en: Disclosed financials, zh: 财务数据}
  severity: low
  origin: imported
  identity_fields: [period_end]
  title_field: period_end
  date_field: period_end
  preview_fields: [revenue, net_profit, total_assets]
  fields:
    period_end: {type: date, en: Period end, zh: 报告期}
    revenue: {type: money, en: Revenue, zh: 营业收入}
    cost_of_sales: {type: money, en: Cost of sales, zh: 营业成本}
    net_profit: {type: money, en: Net profit, zh: 净利润}
    total_assets: {type: money, en: Total assets, zh: 总资产}
    total_liabilities: {type: money, en: Total liabilities, zh: 总负债}
    total_equity: {type: money, en: Owners' equity, zh: 所有者权益}
    current_assets: {type: money, en: Current assets, zh: 流动资产}
    current_liabilities: {type: money, en: Current liabilities, zh: 流动负债}
    accounts_receivable: {type: money, en: Accounts receivable, zh: 应收账款}
    operating_cash_flow: {type: money, en: Net operating cash flow, zh: 经营活动现金流量净额}

taxpayer_qualifications:
  label: {en: Taxpayer qualifications, zh: 纳税人资质}
  severity: info
  origin: imported
  identity_fields: [qualification_type, valid_from]
  title_field: qualification_type
  date_field: valid_from
  status_field: status
  preview_fields: [authority, valid_to]
  fields:
    taxpayer_number: {type: text, en: Taxpayer number, zh: 纳税人识别号}
    qualification_type: {type: text, en: Qualification type, zh: 纳税人资格类型}
    authority: {type: text, en: Tax authority, zh: 主管税务机关}
    status: {type: text, en: Status, zh: 状态}
    valid_from: {type: date, en: Valid from, zh: 有效期起}
    valid_to: {type: date, en: Valid until, zh: 有效期止}

core_team:
  label: {en: Core team, zh: 核心团队}
  severity: info
  origin: imported
  identity_fields: [member]
  title_field: member
  preview_fields: [position, education]
  fields:
    member: {type: party, en: Name, zh: 姓名}
    position: {type: text, en: Position, zh: 职位}
    education: {type: text, en: Education, zh: 教育经历}
    biography: {type: text, en: Career, zh: 工作经历}
