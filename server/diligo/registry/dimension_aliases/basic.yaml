# Vendors', courts' and government lists' headers, by dimension. See ../header_aliases.yaml.

business_registration:
  registration_status: [status, 经营状态, 企业状态, 公司状态, 主体状态]
  company_type: [公司类型, 企业(机构)类型, 市场主体类型, 主体类型]
  registered_capital: [注册资金, capital, 注册资本金]
  paid_in_capital: [实收资本, 实缴资金]
  registered_address: [企业地址, 住所, 地址, 公司地址, 注册住所, 经营场所, address]
  business_scope: [业务范围]
  authority: [登记机构, 工商登记机关]
  approved_on: [核准时间, 最后核准日期]

legal_representative:
  representative: [法定代表人, 法定代表人姓名, 法人代表]
  representative_type: [法定代表人类型]

officers:
  officer: [人员姓名, 主要人员, 高管姓名, 主要人员姓名]
  position: [担任职务]

branches:
  branch: [分支机构, 分公司名称]
  manager: [分支机构负责人]
  registration_status: [经营状态, 状态]
  founded_on: [成立时间]
  region: [所属地区]

annual_reports:
  report_year: [年报年份, 年报年度, 报送年度, 年度]
  operating_status: [企业经营状态]
  employee_count: [员工人数]
  revenue: [销售总额, 营业收入]
  total_assets: [总资产]
  total_liabilities: [总负债]

social_insurance:
  report_year: [年报年份, 年度]
  insurance_type: [保险类型, 险种类型]
  insured_count: [缴纳人数, 社保人数]
  contribution_base: [缴费基数]
  paid_amount: [实际缴费金额]
  arrears_amount: [累计欠缴金额, 欠缴金额]

contact_details:
  contact_type: [联系方式类型, 联系类型]
  contact_value: [联系信息, 号码或地址]

listing_details:
  stock_code: [A股代码, 证券代码]
  stock_name: [证券简称, A股简称, 股票名称]
  exchange: [交易所, 上市地点, 交易市场]
  funds_raised: [募集资金总额, 实际募集资金]
  listed_on: [上市时间]

financial_summaries:
  revenue: [营业总收入]
  total_assets: [资产总计, 资产总额]
  total_liabilities: [负债合计, 负债总额]
  total_equity: [所有者权益合计, 股东权益合计, 净资产]
  current_assets: [流动资产合计]
  current_liabilities: [流动负债合计]
  operating_cash_flow: [经营活动产生的现金流量净额]

taxpayer_qualifications:
  qualification_type: [纳税人资质, 资格类型, 纳税人类型]
  status: [纳税人状态]

core_team:
  member: [成员姓名, 团队成员]
  education: [教育背景]
  biography: [个人简介, 简介, 履历]
