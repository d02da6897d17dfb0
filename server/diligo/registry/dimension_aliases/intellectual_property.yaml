# Vendors', courts' and government lists' headers, by dimension. See ../header_aliases.yaml.

trademarks:
  registration_number: [申请/注册号, 注册号, 商标注册号]
  trademark_name: [商标名, 商标]
  nice_class: [商标类别, 类别]
  status: [流程状态, 当前状态]
  expires_on: [专用权期限至]

patents:
  application_number: [专利申请号, 专利号, 申请号/专利号]
  title: [发明名称]
  status: [专利状态]
  publication_number: [申请公布号, 公开号, 授权公告号]
  published_on: [公开(公告)日, 申请公布日, 公开日]

software_copyrights:
  software_name: [软件全称]
  registered_on: [登记批准日期, 批准日期]
  first_published_on: [首次发表时间]

work_copyrights:
  title: [作品名]
  category: [作品类型]
  completed_on: [完成日期, 创作完成时间]

website_filings:
  filing_number: [网站备案/许可证号, ICP备案号, 许可证号]
  url: [网址, 首页网址]
  approved_on: [审核时间, 审核通过日期]

intellectual_property_pledges:
  registration_number: [知识产权登记证号]
  asset_type: [知识产权种类, 种类]
  pledgor: [出质人名称]
  pledgee: [质权人名称]
  pledge_term: [质权登记期限]

standards:
  standard_number: [标准编号]
  level: [标准层级]
