# Vendors', courts' and government lists' headers, by dimension. See ../header_aliases.yaml.

tenders_and_bids:
  project_number: [招标编号, 采购编号]
  title: [招投标标题, 招标项目名称, 标题]
  notice_type: [信息类型]
  role: [企业角色]
  purchaser: [招采单位, 采购人, 招标人, 采购单位]
  winning_bidder: [中标人, 中标方, 中标供应商]
  amount: [中标金额]
  region: [省份地区, 所属地区]

financing_history:
  funding_round: [交易轮次]
  amount: [交易金额]
  investors: [投资机构]
  announced_on: [融资日期, 融资时间]

investment_events:
  investee: [被投资企业, 被投公司, 投资公司]
  investors: [参与机构]
  announced_on: [投资时间]

business_lines:
  business_name: [企业业务, 业务线]
  category: [业务类型]
  description: [业务描述]

competitors:
  product_name: [竞品, 竞争产品]
  competitor: [竞品公司, 关联企业]
  funding_round: [最新融资轮次]

products:
  product_name: [产品名]
  category: [产品类别, 领域]
  description: [产品描述]

bonds:
  bond_name: [债券简称]
  amount: [实际发行总额, 实际发行量, 发行规模]
  rating: [债券评级, 债券信用评级]
  issued_on: [发行日, 发行起始日]
  matures_on: [债券到期日, 到期日]

credit_ratings:
  agency: [评级公司]
  rating: [主体评级, 主体信用等级]
  rated_on: [评级时间]

financial_leases:
  registration_number: [租赁登记编号]
  asset_value: [租赁物价值, 租赁金额]
  expires_on: [到期日期]

land_purchases:
  location: [项目位置, 宗地位置]
  land_area: [供地面积, 面积]
  supply_method: [供地方式]
  amount: [成交价款, 成交金额]
  term_years: [土地使用年限]
  signed_on: [签订日期]

qualification_certificates:
  certificate_number: [证书号, 资质证书号]
  certificate_type: [资质类别, 证书名称, 资质名称]
  authority: [发证机关]
  issued_on: [发证时间]
  expires_on: [有效期至, 到期日期]

administrative_licenses:
  license_number: [行政许可决定文书号, 行政许可决定书文号, 决定文书/许可编号, 许可编号, 许可证号]
  license_name: [行政许可决定文书名称, 决定文书/许可证名称, 许可证书名称, 许可名称]
  authority: [许可部门]

tax_ratings:
  rating_year: [评定年度, 年份]
  rating: [纳税信用等级, 纳税人信用级别, 纳税评级]
  authority: [评定机关, 税务机关]

spot_checks:
  check_type: [抽查类型]
  inspection_item: [抽查事项]
  outcome: [抽查结果]
  authority: [抽查机关, 检查机关]
  checked_on: [抽查日期, 完成日期, 检查时间]

customs_registrations:
  customs_code: [海关编码, 海关备案编码]
  customs_office: [所在地海关]
  rating: [海关信用等级]
  registered_on: [海关注册日期, 注册日期]

suppliers:
  supplier: [供应商名称]
  amount: [采购额]
  purchase_ratio: [采购比例]

customers:
  customer: [客户名称]
  amount: [销售额]
  sales_ratio: [销售比例]

job_postings:
  position: [职位名称, 招聘岗位]
  salary_range: [薪资, 薪酬]
  education: [学历要求]
  experience: [经验, 经验要求]
  location: [工作地点]

news:
  title: [舆情标题, 标题]
  publisher: [新闻来源, 媒体, 来源]
  sentiment: [情感类型, 情感属性]
  topic: [新闻类型, 标签]

company_announcements:
  title: [上市公告, 公告名称]
  announcement_type: [公告分类]
  stock_code: [股票代码]

honors:
  title: [奖项名称, 荣誉]
  level: [荣誉级别]
  award_year: [获奖年份]
  authority: [颁发机构, 认定单位]
