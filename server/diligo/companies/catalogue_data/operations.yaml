tenders_and_bids:
  label: {en: Tenders and bids, zh: 招投标}
  severity: info
  origin: imported
  identity_fields: [project_number, notice_type, published_on]
  title_field: title
  date_field: published_on
  status_field: role
  preview_fields: [purchaser, amount, notice_type]
  fields:
    project_number: {type: text, en: Project number, zh: 项目编号}
    title: {type: text, en: Project, zh: 项目名称}
    notice_type: {type: text, en: Notice type, zh: 公告类型}
    role: {type: text, en: Company's role, zh: 参与角色}
    purchaser: {type: party, en: Purchaser, zh: 招标单位}
    winning_bidder: {type: party, en: Winning bidder, zh: 中标单位}
    amount: {type: money, en: Amount, zh: 项目金额}
    region: {type: text, en: Region, zh: 地区}
    published_on: {type: date, en: Published on, zh: 发布日期}

financing_history:
  label: {en: Financing history, zh: 融资历史}
  severity: low
  origin: imported
  identity_fields: [funding_round, announced_on]
  title_field: funding_round
  date_field: announced_on
  preview_fields: [amount, investors]
  fields:
    funding_round: {type: text, en: Funding round, zh: 融资轮次}
    amount: {type: money, en: Amount, zh: 融资金额}
    valuation: {type: money, en: Valuation, zh: 估值}
    investors: {type: text, en: Investors, zh: 投资方}
    announced_on: {type: date, en: Announced on, zh: 披露日期}

investment_events:
  label: {en: Investment events, zh: 投资事件}
  severity: info
  origin: imported
  identity_fields: [investee, funding_round]
  title_field: investee
  date_field: announced_on
  status_field: funding_round
  preview_fields: [amount, industry]
  fields:
    investee: {type: party, en: Investee, zh: 被投企业}
    product_name: {type: text, en: Product name, zh: 投资产品}
    funding_round: {type: text, en: Funding round, zh: 轮次}
    amount: {type: money, en: Amount, zh: 投资金额}
    investors: {type: text, en: Investors, zh: 参与投资方}
    industry: {type: text, en: Industry, zh: 行业}
    announced_on: {type: date, en: Announced on, zh: 投资日期}

business_lines:
  label: {en: Business lines, zh: 企业业务}
  severity: info
  origin: imported
  identity_fields: [business_name]
  title_field: business_name
  preview_fields: [category, description]
  fields:
    business_name: {type: text, en: Business name, zh: 业务名称}
    category: {type: text, en: Category, zh: 业务分类}
    description: {type: text, en: Description, zh: 业务介绍}

competitors:
  label: {en: Competitors, zh: 竞品信息}
  severity: info
  origin: imported
  identity_fields: [competitor, product_name]
  title_field: product_name
  date_field: founded_on
  status_field: funding_round
  preview_fields: [competitor, industry]
  fields:
    product_name: {type: text, en: Competing product, zh: 竞品名称}
    competitor: {type: party, en: Company, zh: 所属企业}
    industry: {type: text, en: Industry, zh: 行业}
    funding_round: {type: text, en: Funding round, zh: 当前轮次}
    region: {type: text, en: Region, zh: 地区}
    description: {type: text, en: Description, zh: 业务简介}
    founded_on: {type: date, en: Founded on, zh: 成立日期}

products:
  label: {en: Products, zh: 产品信息}
  severity: info
  origin: imported
  identity_fields: [product_name]
  title_field: product_name
  preview_fields: [category, description]
  fields:
    product_name: {type: text, en: Product name, zh: 产品名称}
    short_name: {type: text, en: Short name, zh: 产品简称}
    category: {type: text, en: Category, zh: 产品分类}
    description: {type: text, en: Description, zh: 产品介绍}

bonds:
  label: {en: Bonds, zh: 债券信息}
  severity: low
  origin: imported
  identity_fields: [bond_code]
  title_field: bond_name
  date_field: issued_on
  status_field: rating
  preview_fields: [amount, coupon_rate, matures_on]
  fields:
    bond_code: {type: text, en: Bond code, zh: 债券代码}
    bond_name: {type: text, en: Bond name, zh: 债券名称}
    bond_type: {type: text, en: Bond type, zh: 债券类型}
    amount: {type: money, en: Amount issued, zh: 发行总额}
    coupon_rate: {type: percent, en: Coupon rate, zh: 票面利率}
    rating: {type: text, en: Rating, zh: 债项评级}
    issued_on: {type: date, en: Issued on, zh: 发行日期}
    matures_on: {type: date, en: Maturity date, zh: 到期日期}

credit_ratings:
  label: {en: Issuer credit ratings, zh: 主体信用评级}
  severity: medium
  origin: imported
  identity_fields: [agency, rated_on]
  title_field: agency
  date_field: rated_on
  status_field: rating
  preview_fields: [outlook]
  fields:
    agency: {type: text, en: Rating agency, zh: 评级机构}
    rating: {type: text, en: Rating, zh: 主体等级}
    outlook: {type: text, en: Outlook, zh: 评级展望}
    rated_on: {type: date, en: Rated on, zh: 评级日期}

financial_leases:
  label: {en: Financial leases, zh: 融资租赁}
  severity: low
  origin: imported
  identity_fields: [registration_number]
  title_field: registration_number
  date_field: registered_on
  status_field: status
  preview_fields: [lessor, asset_value, expires_on]
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记证明编号}
    lessee: {type: party, en: Lessee, zh: 承租人}
    lessor: {type: party, en: Lessor, zh: 出租人}
    asset_value: {type: money, en: Value of leased assets, zh: 租赁财产价值}
    status: {type: text, en: Status, zh: 登记状态}
    registered_on: {type: date, en: Registered on, zh: 登记日期}
    expires_on: {type: date, en: Expiry date, zh: 登记到期日}

land_purchases:
  label: {en: Land purchases, zh: 购地信息}
  severity: info
  origin: imported
  identity_fields: [location, signed_on]
  title_field: location
  date_field: signed_on
  preview_fields: [amount, land_area, land_use]
  fields:
    location: {type: text, en: Location, zh: 土地坐落}
    land_area: {type: text, en: Land area, zh: 土地面积}
    land_use: {type: text, en: Land use, zh: 土地用途}
    supply_method: {type: text, en: Method of supply, zh: 供应方式}
    amount: {type: money, en: Price, zh: 成交价格}
    term_years: {type: integer, en: Term in years, zh: 出让年限}
    authority: {type: text, en: Approving authority, zh: 批准单位}
    signed_on: {type: date, en: Signed on, zh: 合同签订日期}

qualification_certificates:
  label: {en: Qualification certificates, zh: 资质证书}
  severity: low
  origin: imported
  identity_fields: [certificate_type, certificate_number]
  title_field: certificate_type
  date_field: issued_on
  status_field: status
  preview_fields: [grade, authority, expires_on]
  fields:
    certificate_number: {type: text, en: Certificate number, zh: 证书编号}
    certificate_type: {type: text, en: Certificate type, zh: 证书类型}
    grade: {type: text, en: Grade, zh: 资质等级}
    authority: {type: text, en: Issuing authority, zh: 发证机构}
    status: {type: text, en: Status, zh: 证书状态}
    issued_on: {type: date, en: Issued on, zh: 发证日期}
    expires_on: {type: date, en: Expiry date, zh: 截止日期}

administrative_licenses:
  label: {en: Administrative licences, zh: 行政许可}
  severity: low
  origin: imported
  identity_fields: [authority, license_number]
  title_field: license_name
  date_field: valid_from
  preview_fields: [license_number, authority, valid_to]
  fields:
    license_number: {type: text, en: Licence number, zh: 许可文件编号}
    license_name: {type: text, en: Licence, zh: 许可文件名称}
    content: {type: text, en: Scope, zh: 许可内容}
    authority: {type: text, en: Issuing authority, zh: 许可机关}
    valid_from: {type: date, en: Valid from, zh: 有效期自}
    valid_to: {type: date, en: Valid until, zh: 有效期至}

tax_ratings:
  label: {en: Tax ratings, zh: 税务评级}
  severity: low
  origin: imported
  identity_fields: [rating_year]
  title_field: rating_year
  status_field: rating
  preview_fields: [authority]
  fields:
    rating_year: {type: integer, en: Rating year, zh: 评价年度}
    rating: {type: text, en: Tax credit rating, zh: 纳税信用级别}
    taxpayer_number: {type: text, en: Taxpayer number, zh: 纳税人识别号}
    authority: {type: text, en: Authority, zh: 评价单位}

spot_checks:
  label: {en: Spot checks, zh: 抽查检查}
  severity: low
  origin: imported
  identity_fields: [authority, check_type, checked_on]
  title_field: check_type
  date_field: checked_on
  preview_fields: [outcome, inspection_item, authority]
  fields:
    check_type: {type: text, en: Check type, zh: 检查类型}
    inspection_item: {type: text, en: Subject of inspection, zh: 检查事项}
    outcome: {type: text, en: Result, zh: 检查结果}
    authority: {type: text, en: Inspecting authority, zh: 检查实施机关}
    checked_on: {type: date, en: Inspection date, zh: 检查日期}

customs_registrations:
  label: {en: Import and export credit, zh: 进出口信用}
  severity: low
  origin: imported
  identity_fields: [customs_code]
  title_field: customs_code
  date_field: registered_on
  status_field: rating
  preview_fields: [trade_category, customs_office]
  fields:
    customs_code: {type: text, en: Customs code, zh: 海关注册编码}
    customs_office: {type: text, en: Customs office, zh: 注册海关}
    trade_category: {type: text, en: Trade category, zh: 经营类别}
    rating: {type: text, en: Rating, zh: 信用等级}
    registered_on: {type: date, en: Registered on, zh: 备案日期}

suppliers:
  label: {en: Suppliers, zh: 供应商}
  severity: info
  origin: imported
  identity_fields: [supplier, period_end]
  title_field: supplier
  date_field: period_end
  preview_fields: [amount, purchase_ratio]
  fields:
    supplier: {type: party, en: Supplier, zh: 供应商}
    amount: {type: money, en: Purchases, zh: 采购金额}
    purchase_ratio: {type: percent, en: Share of purchases, zh: 采购占比}
    relationship: {type: text, en: Relationship, zh: 关联关系}
    source: {type: text, en: Taken from, zh: 数据来源}
    period_end: {type: date, en: Period end, zh: 报告期}

customers:
  label: {en: Customers, zh: 客户}
  severity: info
  origin: imported
  identity_fields: [customer, period_end]
  title_field: customer
  date_field: period_end
  preview_fields: [amount, sales_ratio]
  fields:
    customer: {type: party, en: Customer, zh: 客户}
    amount: {type: money, en: Sales, zh: 销售金额}
    sales_ratio: {type: percent, en: Share of sales, zh: 销售占比}
    relationship: {type: text, en: Relationship, zh: 关联关系}
    source: {type: text, en: Taken from, zh: 数据来源}
    period_end: {type: date, en: Period end, zh: 报告期}

job_postings:
  label: {en: Job postings, zh: 招聘信息}
  severity: info
  origin: imported
  identity_fields: [position, location, published_on]
  title_field: position
  date_field: published_on
  preview_fields: [salary_range, location]
  fields:
    position: {type: text, en: Position, zh: 招聘职位}
    salary_range: {type: text, en: Monthly salary, zh: 月薪}
    education: {type: text, en: Education, zh: 学历}
    experience: {type: text, en: Experience, zh: 工作经验}
    location: {type: text, en: Location, zh: 办公地点}
    published_on: {type: date, en: Published on, zh: 发布日期}

news:
  label: {en: News, zh: 新闻舆情}
  severity: info
  origin: imported
  identity_fields: [url]
  title_field: title
  date_field: published_on
  status_field: sentiment
  preview_fields: [publisher, topic]
  fields:
    title: {type: text, en: Title, zh: 新闻标题}
    publisher: {type: text, en: Publisher, zh: 发稿媒体}
    sentiment: {type: text, en: Sentiment, zh: 情感倾向}
    topic: {type: text, en: Topic, zh: 舆情标签}
    url: {type: text, en: Link, zh: 链接}
    published_on: {type: date, en: Published on, zh: 发布日期}

company_announcements:
  label: {en: Company announcements, zh: 企业公告}
  severity: low
  origin: imported
  identity_fields: [title, published_on]
  title_field: title
  date_field: published_on
  preview_fields: [announcement_type]
  fields:
    title: {type: text, en: Title, zh: 公告标题}
    announcement_type: {type: text, en: Announcement type, zh: 公告类型}
    stock_code: {type: text, en: Stock code, zh: 证券代码}
    url: {type: text, en: Link, zh: 链接}
    published_on: {type: date, en: Published on, zh: 公告日期}

honors:
  label: {en: Honours and designations, zh: 荣誉信息}
  severity: info
  origin: imported
  identity_fields: [title, award_year]
  title_field: title
  date_field: published_on
  status_field: level
  preview_fields: [honor_type, authority]
  fields:
    title: {type: text, en: Honour, zh: 荣誉名称}
    honor_type: {type: text, en: Type of honour, zh: 荣誉类型}
    level: {type: text, en: Level, zh: 级别}
    award_year: {type: integer, en: Award year, zh: 认证年份}
    authority: {type: text, en: Published by, zh: 发布单位}
    published_on: {type: date, en: Published on, zh: 发布日期}
