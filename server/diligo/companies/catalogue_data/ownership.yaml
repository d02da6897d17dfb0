shareholders:
  label: {en: Shareholders, zh: 股东信息}
  severity: medium
  origin: imported
  identity_fields: [shareholder]
  title_field: shareholder
  date_field: subscribed_on
  is_whole_list: true
  history_dimension: former_shareholders
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东名称}
    shareholder_type: {type: text, en: Shareholder type, zh: 股东类型}
    share_ratio: {type: percent, en: Share ratio, zh: 持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    paid_in_capital: {type: money, en: Paid in capital, zh: 实缴出资额}
    contribution_method: {type: text, en: Contribution method, zh: 出资方式}
    subscribed_on: {type: date, en: Subscribed, zh: 认缴出资日期}

top_shareholders:
  label: {en: Top ten shareholders (listed), zh: 十大股东}
  severity: low
  origin: imported
  identity_fields: [shareholder]
  title_field: shareholder
  date_field: period_end
  is_whole_list: true
  history_dimension: former_shareholders
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东名称}
    share_class: {type: text, en: Share class, zh: 股份类型}
    share_count: {type: integer, en: Share count, zh: 持股数量}
    share_ratio: {type: percent, en: Share ratio, zh: 占总股本比例}
    share_count_change: {type: integer, en: Share count change, zh: 持股变动}
    period_end: {type: date, en: Period end, zh: 报告期}

outbound_investments:
  label: {en: Outbound investments, zh: 对外投资}
  severity: low
  origin: derived
  identity_fields: [investee]
  title_field: investee
  date_field: founded_on
  fields:
    investee: {type: party, en: Investee, zh: 被投资企业}
    representative: {type: party, en: Representative, zh: 法定代表人}
    share_ratio: {type: percent, en: Share ratio, zh: 持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    founded_on: {type: date, en: Founded, zh: 成立日期}

equity_structure:
  label: {en: Equity structure, zh: 股权结构}
  severity: info
  origin: derived
  identity_fields: [holder, held_company]
  title_field: holder
  fields:
    holder: {type: party, en: Holder, zh: 股东}
    held_company: {type: party, en: Held company, zh: 被持股企业}
    depth: {type: integer, en: Depth, zh: 层级}
    share_ratio: {type: percent, en: Share ratio, zh: 直接持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}

relationship_graph:
  label: {en: Relationship graph, zh: 关系图谱}
  severity: info
  origin: derived
  identity_fields: [source_party, target_party, relationship]
  title_field: source_party
  fields:
    source_party: {type: party, en: Source party, zh: 主体}
    target_party: {type: party, en: Target party, zh: 关联对象}
    relationship: {type: text, en: Relationship, zh: 关系类型}
    position: {type: text, en: Position, zh: 职务}
    share_ratio: {type: percent, en: Share ratio, zh: 持股比例}

actual_controllers:
  label: {en: Actual controllers (inferred), zh: 疑似实际控制人}
  severity: high
  origin: derived
  identity_fields: [controller]
  title_field: controller
  fields:
    controller: {type: party, en: Controller, zh: 实际控制人}
    total_share_ratio: {type: percent, en: Total share ratio, zh: 总持股比例}
    voting_ratio: {type: percent, en: Voting ratio, zh: 表决权比例}
    control_path: {type: text, en: Control path, zh: 控制链}

beneficial_owners:
  label: {en: Beneficial owners (inferred), zh: 受益所有人}
  severity: medium
  origin: derived
  identity_fields: [owner]
  title_field: owner
  fields:
    owner: {type: party, en: Owner, zh: 受益所有人}
    benefit_type: {type: text, en: Benefit type, zh: 受益类型}
    total_share_ratio: {type: percent, en: Total share ratio, zh: 最终受益股份}
    position: {type: text, en: Position, zh: 任职类型}
    ownership_path: {type: text, en: Ownership path, zh: 股权链}

controlled_companies:
  label: {en: Controlled companies, zh: 控制企业}
  severity: low
  origin: derived
  identity_fields: [controlled_company]
  title_field: controlled_company
  fields:
    controlled_company: {type: party, en: Controlled company, zh: 企业名称}
    total_share_ratio: {type: percent, en: Total share ratio, zh: 投资比例}
    depth: {type: integer, en: Depth, zh: 持股层级}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    control_path: {type: text, en: Control path, zh: 投资链}

group_members:
  label: {en: Group members, zh: 集团成员}
  severity: info
  origin: derived
  identity_fields: [member]
  title_field: member
  date_field: founded_on
  fields:
    member: {type: party, en: Member, zh: 成员企业}
    controller: {type: party, en: Controller, zh: 共同实际控制人}
    registered_capital: {type: money, en: Registered capital, zh: 注册资本}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    founded_on: {type: date, en: Founded, zh: 成立日期}

officer_external_roles:
  label: {en: Officers' outside roles and holdings, zh: 董监高对外投资及任职}
  severity: low
  origin: derived
  identity_fields: [officer, company]
  title_field: officer
  fields:
    officer: {type: party, en: Officer, zh: 姓名}
    company: {type: party, en: Company, zh: 关联企业}
    position: {type: text, en: Position, zh: 担任角色}
    share_ratio: {type: percent, en: Share ratio, zh: 持股比例}
    registration_status: {type: text, en: Registration status, zh: 登记状态}

suspected_affiliates:
  label: {en: Suspected affiliates, zh: 疑似关联方}
  severity: info
  origin: derived
  identity_fields: [affiliate, match_type]
  title_field: affiliate
  fields:
    affiliate: {type: party, en: Affiliate, zh: 企业名称}
    match_type: {type: text, en: Match type, zh: 疑似关联类型}
    shared_value: {type: text, en: Shared value, zh: 相同电话、邮箱或地址}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
