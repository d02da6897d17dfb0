tenders_and_bids:
  label: {en: Tenders and bids, zh: 招投标}
  severity: info
  origin: imported
  identity_fields: [project_number, notice_type, published_on]
  title_field: title
  date_field: published_on
  fields:
    project_number: {type: text, en: Project number, zh: 项目编号}
    title: {type: text, en: Title, zh: 项目名称}
    notice_type: {type: text, en: Notice type, zh: 公告类型}
    role: {type: text, en: Role, zh: 参与角色}
    purchaser: {type: party, en: Purchaser, zh: 招标单位}
    winning_bidder: {type: party, en: Winning bidder, zh: 中标单位}
    amount: {type: money, en: Amount, zh: 项目金额}
    region: {type: text, en: Region, zh: 地区}
    published_on: {type: date, en: Published, zh: 发布日期}

financing_history:
  label: {en: Financing history, zh: 融资历史}
  severity: low
  origin: imported
  identity_fields: [funding_round, announced_on]
  title_field: funding_round
  date_field: announced_on
  fields:
    funding_round: {type: text, en: Funding round, zh: 融资轮次}
    amount: {type: money, en: Amount, zh: 融资金额}
    valuation: {type: money, en: Valuation, zh: 估值}
    investors: {type: text, en: Investors, zh: 投资方}
    announced_on: {type: date, en: Announced, zh: 披露日期}

investment_events:
  label: {en: Investment events, zh: 投资事件}
  severity: info
  origin: imported
  identity_fields: [investee, funding_round]
  title_field: investee
  date_field: announced_on
  fields:
    investee: {type: party, en: Investee, zh: 被投企业}
    product_name: {type: text, en: Product name, zh: 投资产品}
    funding_round: {type: text, en: Funding round, zh: 轮次}
    amount: {type: money, en: Amount, zh: 投资金额}
    investors: {type: text, en: Investors, zh: 参与投资方}
    industry: {type: text, en: Industry, zh: 行业}
    announced_on: {type: date, en: Announced, zh: 投资日期}

business_lines:
  label: {en: Business lines, zh: 企业业务}
  severity: info
  origin: imported
  identity_fields: [business_name]
  title_field: business_name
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
  fields:
    product_name: {type: text, en: Product name, zh: 竞品名称}
    competitor: {type: party, en: Competitor, zh: 所属企业}
    industry: {type: text, en: Industry, zh: 行业}
    funding_round: {type: text, en: Funding round, zh: 当前轮次}
    region: {type: text, en: Region, zh: 地区}
    description: {type: text, en: Description, zh: 业务简介}
    founded_on: {type: date, en: Founded, zh: 成立日期}

products:
  label: {en: Products, zh: 产品信息}
  severity: info
  origin: imported
  identity_fields: [product_name]
  title_field: product_name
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
  fields:
    bond_code: {type: text, en: Bond code, zh: 债券代码}
    bond_name: {type: text, en: Bond name, zh: 债券名称}
    bond_type: {type: text, en: Bond type, zh: 债券类型}
    amount: {type: money, en: Amount, zh: 发行总额}
    coupon_rate: {type: percent, en: Coupon rate, zh: 票面利率}
    rating: {type: text, en: Rating, zh: 债项评级}
    issued_on: {type: date, en: Issued, zh: 发行日期}
    matures_on: {type: date, en: Matures, zh: 到期日期}

credit_ratings:
  label: {en: Issuer credit ratings, zh: 主体信用评级}
  severity: medium
  origin: imported
  identity_fields: [agency, rated_on]
  title_field: agency
  date_field: rated_on
  fields:
    agency: {type: text, en: Agency, zh: 评级机构}
    rating: {type: text, en: Rating, zh: 主体等级}
    outlook: {type: text, en: Outlook, zh: 评级展望}
    rated_on: {type: date, en: Rated, zh: 评级日期}

financial_leases:
  label: {en: Financial leases, zh: 融资租赁}
  severity: low
  origin: imported
  identity_fields: [registration_number]
  title_field: registration_number
  date_field: registered_on
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记证明编号}
    lessee: {type: party, en: Lessee, zh: 承租人}
    lessor: {type: party, en: Lessor, zh: 出租人}
    asset_value: {type: money, en: Asset value, zh: 租赁财产价值}
    status: {type: text, en: Status, zh: 登记状态}
    registered_on: {type: date, en: Registered, zh: 登记日期}
    expires_on: {type: date, en: Expires, zh: 登记到期日}

land_purchases:
  label: {en: Land purchases, zh: 购地信息}
  severity: info
  origin: imported
  identity_fields: [location, signed_on]
  title_field: location
  date_field: signed_on
  fields:
    location: {type: text, en: Location, zh: 土地坐落}
    land_area: {type: text, en: Land area, zh: 土地面积}
    land_use: {type: text, en: Land use, zh: 土地用途}
    supply_method: {type: text, en: Supply method, zh: 供应方式}
    amount: {type: money, en: Amount, zh: 成交价格}
    term_years: {type: integer, en: Term years, zh: 出让年限}
    authority: {type: text, en: Authority, zh: 批准单位}
    signed_on: {type: date, en: Signed, zh: 合同签订日期}

qualification_certificates:
  label: {en: Qualification certificates, zh: 资质证书}
  severity: low
  origin: imported
  identity_fields: [certificate_type, certificate_number]
  title_field: certificate_type
  date_field: issued_on
  fields:
    certificate_number: {type: text, en: Certificate number, zh: 证书编号}
    certificate_type: {type: text, en: Certificate type, zh: 证书类型}
    grade: {type: text, en: Grade, zh: 资质等级}
    authority: {type: text, en: Authority, zh: 发证机构}
    status: {type: text, en: Status, zh: 证书状态}
    issued_on: {type: date, en: Issued, zh: 发证日期}
    expires_on: {type: date, en: Expires, zh: 截止日期}

administrative_licenses:
  label: {en: Administrative licences, zh: 行政许可}
  severity: low
  origin: imported
  identity_fields: [authority, license_number]
  title_field: license_name
  date_field: valid_from
  fields:
    license_number: {type: text, en: License number, zh: 许可文件编号}
    license_name: {type: text, en: License name, zh: 许可文件名称}
    content: {type: text, en: Content, zh: 许可内容}
    authority: {type: text, en: Authority, zh: 许可机关}
    valid_from: {type: date, en: Valid from, zh: 有效期自}
    valid_to: {type: date, en: Valid to, zh: 有效期至}

tax_ratings:
  label: {en: Tax ratings, zh: 税务评级}
  severity: low
  origin: imported
  identity_fields: [rating_year]
  title_field: rating_year
  fields:
    rating_year: {type: integer, en: Rating year, zh: 评价年度}
    rating: {type: text, en: Rating, zh: 纳税信用级别}
    taxpayer_number: {type: text, en: Taxpayer number, zh: 纳税人识别号}
    authority: {type: text, en: Authority, zh: 评价单位}

spot_checks:
  label: {en: Spot checks, zh: 抽查检查}
  severity: low
  origin: imported
  identity_fields: [authority, check_type, checked_on]
  title_field: check_type
  date_field: checked_on
  fields:
    check_type: {type: text, en: Check type, zh: 检查类型}
    inspection_item: {type: text, en: Inspection item, zh: 检查事项}
    outcome: {type: text, en: Outcome, zh: 检查结果}
    authority: {type: text, en: Authority, zh: 检查实施机关}
    checked_on: {type: date, en: Checked, zh: 检查日期}

customs_registrations:
  label: {en: Import and export credit, zh: 进出口信用}
  severity: low
  origin: imported
  identity_fields: [customs_code]
  title_field: customs_code
  date_field: registered_on
  fields:
    customs_code: {type: text, en: Customs code, zh: 海关注册编码}
    customs_office: {type: text, en: Customs office, zh: 注册海关}
    trade_category: {type: text, en: Trade category, zh: 经营类别}
    rating: {type: text, en: Rating, zh: 信用等级}
    registered_on: {type: date, en: Registered, zh: 备案日期}

suppliers:
  label: {en: Suppliers, zh: 供应商}
  severity: info
  origin: imported
  identity_fields: [supplier, period_end]
  title_field: supplier
  date_field: period_end
  fields:
    supplier: {type: party, en: Supplier, zh: 供应商}
    amount: {type: money, en: Amount, zh: 采购金额}
    purchase_ratio: {type: percent, en: Purchase ratio, zh: 采购占比}
    relationship: {type: text, en: Relationship, zh: 关联关系}
    source: {type: text, en: Source, zh: 数据来源}
    period_end: {type: date, en: Period end, zh: 报告期}

customers:
  label: {en: Customers, zh: 客户}
  severity: info
  origin: imported
  identity_fields: [customer, period_end]
  title_field: customer
  date_field: period_end
  fields:
    customer: {type: party, en: Customer, zh: 客户}
    amount: {type: money, en: Amount, zh: 销售金额}
    sales_ratio: {type: percent, en: Sales ratio, zh: 销售占比}
    relationship: {type: text, en: Relationship, zh: 关联关系}
    source: {type: text, en: Source, zh: 数据来源}
    period_end: {type: date, en: Period end, zh: 报告期}

job_postings:
  label: {en: Job postings, zh: 招聘信息}
  severity: info
  origin: imported
  identity_fields: [position, location, published_on]
  title_field: position
  date_field: published_on
  fields:
    position: {type: text, en: Position, zh: 招聘职位}
    salary_range: {type: text, en: Salary range, zh: 月薪}
    education: {type: text, en: Education, zh: 学历}
    experience: {type: text, en: Experience, zh: 工作经验}
    location: {type: text, en: Location, zh: 办公地点}
    published_on: {type: date, en: Published, zh: 发布日期}

news:
  label: {en: News, zh: 新闻舆情}
  severity: info
  origin: imported
  identity_fields: [url]
  title_field: title
  date_field: published_on
  fields:
    title: {type: text, en: Title, zh: 新闻标题}
    publisher: {type: text, en: Publisher, zh: 发稿媒体}
    sentiment: {type: text, en: Sentiment, zh: 情感倾向}
    topic: {type: text, en: Topic, zh: 舆情标签}
    url: {type: text, en: Url, zh: 链接}
    published_on: {type: date, en: Published, zh: 发布日期}

company_announcements:
  label: {en: Company announcements, zh: 企业公告}
  severity: low
  origin: imported
  identity_fields: [title, published_on]
  title_field: title
  date_field: published_on
  fields:
    title: {type: text, en: Title, zh: 公告标题}
    announcement_type: {type: text, en: Announcement type, zh: 公告类型}
    stock_code: {type: text, en: Stock code, zh: 证券代码}
    url: {type: text, en: Url, zh: 链接}
    published_on: {type: date, en: Published, zh: 公告日期}

honors:
  label: {en: Honours and designations, zh: 荣誉信息}
  severity: info
  origin: imported
  identity_fields: [title, award_year]
  title_field: title
  date_field: published_on
  fields:
    title: {type: text, en: Title, zh: 荣誉名称}
    honor_type: {type: text, en: Honor type, zh: 荣誉类型}
    level: {type: text, en: Level, zh: 级别}
    award_year: {type: integer, en: Award year, zh: 认证年份}
    authority: {type: text, en: Authority, zh: 发布单位}
    published_on: {type: date, en: Published, zh: 发布日期}
