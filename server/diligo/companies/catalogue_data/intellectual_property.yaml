trademarks:
  label: {en: Trademarks, zh: 商标信息}
  severity: info
  origin: imported
  identity_fields: [registration_number, nice_class]
  title_field: trademark_name
  date_field: applied_on
  status_field: status
  preview_fields: [registration_number, nice_class, expires_on]
  fields:
    registration_number: {type: text, en: Registration number, zh: 申请或注册号}
    trademark_name: {type: text, en: Trademark name, zh: 商标名称}
    nice_class: {type: integer, en: Nice class, zh: 国际分类}
    status: {type: text, en: Status, zh: 商标状态}
    applied_on: {type: date, en: Application date, zh: 申请日期}
    registered_on: {type: date, en: Registered on, zh: 注册公告日期}
    expires_on: {type: date, en: Protected until, zh: 专用权截止日期}

patents:
  label: {en: Patents, zh: 专利信息}
  severity: info
  origin: imported
  identity_fields: [application_number]
  title_field: title
  date_field: applied_on
  status_field: status
  preview_fields: [patent_type, application_number]
  fields:
    application_number: {type: text, en: Application number, zh: 申请号}
    title: {type: text, en: Title, zh: 专利名称}
    patent_type: {type: text, en: Patent type, zh: 专利类型}
    status: {type: text, en: Legal status, zh: 法律状态}
    publication_number: {type: text, en: Publication number, zh: 公开（公告）号}
    inventors: {type: text, en: Inventors, zh: 发明人}
    applied_on: {type: date, en: Application date, zh: 申请日期}
    published_on: {type: date, en: Published on, zh: 公开（公告）日期}

software_copyrights:
  label: {en: Software copyrights, zh: 软件著作权}
  severity: info
  origin: imported
  identity_fields: [registration_number]
  title_field: software_name
  date_field: registered_on
  preview_fields: [registration_number, version]
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记号}
    software_name: {type: text, en: Software name, zh: 软件名称}
    version: {type: text, en: Version, zh: 版本号}
    acquisition_method: {type: text, en: How acquired, zh: 权利取得方式}
    first_published_on: {type: date, en: First published on, zh: 首次发表日期}
    registered_on: {type: date, en: Registered on, zh: 登记日期}

work_copyrights:
  label: {en: Work copyrights, zh: 作品著作权}
  severity: info
  origin: imported
  identity_fields: [registration_number]
  title_field: title
  date_field: registered_on
  preview_fields: [category, registration_number]
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记号}
    title: {type: text, en: Title, zh: 作品名称}
    category: {type: text, en: Category, zh: 作品类别}
    completed_on: {type: date, en: Completed on, zh: 创作完成日期}
    registered_on: {type: date, en: Registered on, zh: 登记日期}

website_filings:
  label: {en: Website filings, zh: 网站备案}
  severity: info
  origin: imported
  identity_fields: [filing_number, domain]
  title_field: domain
  date_field: approved_on
  preview_fields: [site_name, filing_number]
  fields:
    filing_number: {type: text, en: ICP filing number, zh: 备案号}
    site_name: {type: text, en: Site name, zh: 网站名称}
    domain: {type: text, en: Domain, zh: 域名}
    url: {type: text, en: Home page, zh: 网站首页}
    approved_on: {type: date, en: Approved on, zh: 审核日期}

intellectual_property_pledges:
  label: {en: Intellectual-property pledges, zh: 知识产权出质}
  severity: medium
  origin: imported
  identity_fields: [registration_number, asset_name]
  title_field: asset_name
  date_field: published_on
  status_field: status
  preview_fields: [pledgee, pledge_term]
  resolution: {wordings: [注销, 已注销, 解除, 已解除]}
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记证号}
    asset_name: {type: text, en: Asset name, zh: 知识产权名称}
    asset_type: {type: text, en: Type, zh: 类型}
    pledgor: {type: party, en: Pledgor, zh: 出质人}
    pledgee: {type: party, en: Pledgee, zh: 质权人}
    pledge_term: {type: text, en: Term of pledge, zh: 出质期限}
    status: {type: text, en: Status, zh: 状态}
    published_on: {type: date, en: Published on, zh: 公告日期}

standards:
  label: {en: Standards drafted, zh: 标准信息}
  severity: info
  origin: imported
  identity_fields: [standard_number]
  title_field: title
  date_field: published_on
  status_field: status
  preview_fields: [standard_number, level]
  fields:
    standard_number: {type: text, en: Standard number, zh: 标准号}
    title: {type: text, en: Title, zh: 标准名称}
    level: {type: text, en: Level, zh: 标准级别}
    status: {type: text, en: Status, zh: 标准状态}
    published_on: {type: date, en: Published on, zh: 发布日期}
