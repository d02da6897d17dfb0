# Headers that are accepted besides each field's key and its English and Chinese labels.
# Headers are compared without case, width, spaces or punctuation. An earlier alias wins.

# The columns that identify a row's company, in every dimension.
company:
  credit_code:
    [统一社会信用代码, 社会信用代码, 统一信用代码, 信用代码, uscc, unified social credit code,
     company_code, 身份证号码/组织机构代码, 证件号码, 行政相对人代码_1(统一社会信用代码)]
  organization_code: [组织机构代码]
  stock_code: [股票代码, 证券代码]
  name:
    [company_name, company, 企业名称, 公司名称, 单位名称, 主体名称, 被执行人姓名/名称, 被执行人名称,
     行政相对人名称, 纳税人名称, 被执行人, 名称]

# Columns that are stored outside a record's payload, by dimension.
attributes:
  business_registration:
    legal_rep: [legal_representative, 法定代表人, 法人代表, 法人, 负责人, 经营者]
    founded_on: [founded, 成立日期, 注册日期, 成立时间, 注册时间]
    industry_code: [行业代码]
    province: [省份, 所在省份, 所属省份]
  shareholders: &party
    party_identifier: [股东统一社会信用代码, 人员标识]
  top_shareholders: *party
  officers: *party
  legal_representative: *party
  branches:
    party_identifier: [分支机构统一社会信用代码]

# Payload fields, in each dimension that has the field.
fields:
  amount: [金额]
  filed_on: [立案时间]
  published_on: [发布时间, 发布日期]
  court: [法院]
  share_ratio: [持股比例, 出资比例]

# Payload fields of one dimension.
dimensions:
  business_registration:
    registration_status: [status, 经营状态, 企业状态]
    company_type: [公司类型]
    registered_capital: [注册资金]
    registered_address: [企业地址, 住所, 地址]
  dishonest_debtors:
    conduct: [失信被执行人行为具体情形]
    performance_status: [被执行人的履行情况]
  administrative_penalties:
    decision_number: [行政处罚决定书文号]
    violation: [处罚事由]
    penalty: [处罚内容]
    decided_on: [处罚决定日期]
