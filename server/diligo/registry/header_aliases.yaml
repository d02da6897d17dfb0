# Headers that are accepted besides each field's key and its English and Chinese labels.
# Headers are compared without case, width, spaces or punctuation. An earlier alias wins.
# The aliases that belong to one dimension are in dimension_aliases/.

# The columns that identify a row's company, in every dimension.
company:
  credit_code:
    [统一社会信用代码, 社会信用代码, 统一信用代码, 信用代码, uscc, unified social credit code,
     company_code, 行政相对人代码_1(统一社会信用代码), 行政相对人代码_1, 行政相对人统一社会信用代码,
     统一社会信用代码/注册号, 企业统一社会信用代码,
     # Last, since they hold persons' numbers too.
     身份证号码/组织机构代码, 身份证号/组织机构代码, 证件号/组织机构代码, 证件号码]
  organization_code: [组织机构代码, 行政相对人代码_3(组织机构代码)]
  stock_code: [股票代码, 证券代码]
  name:
    [company_name, company, 企业名称, 公司名称, 单位名称, 主体名称, 市场主体名称, 被执行人姓名/名称,
     被执行人名称, 失信被执行人, 失信被执行人名称, 行政相对人名称, 行政相对人, 被处罚单位, 纳税人名称,
     被执行人, 企业名, 公司全称, 名称]

# Columns that are stored outside a record's payload, by dimension.
attributes:
  business_registration:
    legal_rep:
      [legal_representative, 法定代表人, 法定代表人姓名, 法定代表人/负责人, 法人代表, 法人, 负责人,
       经营者]
    founded_on: [founded, 成立日期, 注册日期, 成立时间, 注册时间]
    industry_code: [行业代码, 国标行业代码]
    province: [省份, 所在省份, 所属省份, 省]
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
  announced_on: [公告日期, 公告时间]
  applied_on: [申请日, 申请时间]
  appointed_on: [任职时间, 任职起始日期]
  case_number: [案号, 执行案号, 案件编号, 案件号]
  cause: [案件案由, 立案案由]
  counterparty: [对方, 相对方]
  court: [法院, 法院名称]
  filed_on: [立案时间]
  listed_on: [列入时间]
  period_end: [报告日期, 截止日期, 报告期末]
  position: [职位, 职务]
  published_on: [发布时间, 发布日期, 公布日期]
  registered_on: [登记时间]
  removed_on: [移出时间, 移除日期]
  role: [诉讼地位, 诉讼身份, 本案身份, 身份]
  share_ratio: [持股比例, 出资比例, 股权比例]
  status: [状态]
  term_ended_on: [离任日期, 卸任时间]
  url: [原文链接, 网址]
  valid_from: [有效期自, 有效期起]
  valid_to: [有效期至, 有效期止]

# Alone, the currency of every amount. After an amount's header, the currency of that amount.
currency: [currency, 币种, 货币, 币别, 货币种类, 单位]

# Columns of vendors' exports and government lists that have no field. The summary lists them,
# but they do not count against a dimension when the header decides.
customary:
  [序号, id, 备注, 城市, 地区, 省份, 所属城市, 所属区县, 所属地区, 电话, 联系电话, 电话号码, 更多电话,
   其他电话, 电话号码(更多号码), 有效手机号, 可用电话, 邮箱, 更多邮箱, 其他邮箱, 网址, 官网, 官网网址,
   通信地址, 最新年报地址, 纳税人识别号, 注册号, 工商注册号, 参保人数, 参保人数所属年报, 营业期限,
   企业规模, 所属行业, 国标行业门类, 国标行业大类, 国标行业中类, 国标行业小类, 企查查行业门类,
   企查查行业大类, 企查查行业中类, 企查查行业小类, 曾用名, 英文名, 企业简介, 最新年报年份, 天眼评分,
   法定代表人, 法定代表人或者负责人姓名, 法定代表人或负责人姓名, 做出执行依据单位, 生效法律文书确定的义务, 行政相对人类别,
   行政相对人代码_2(工商注册号), 行政相对人代码_4(税务登记号), 行政相对人代码_5(事业单位证书号),
   行政相对人代码_6(社会组织登记证号), 法定代表人证件类型, 法定代表人证件号码, 证件类型, 证件号码,
   违法行为类型, 处罚依据, 处罚类别, 没收违法所得、没收非法财物的金额, 暂扣或吊销证照名称及编号,
   处罚有效期, 处罚机关统一社会信用代码, 数据来源单位, 数据来源单位统一社会信用代码]
