shareholders:
  label: {en: Shareholders, zh: 股东信息}
  severity: medium
  origin: imported
  identity_fields: [shareholder]
  title_field: shareholder
  date_field: subscribed_on
  is_whole_list: true
  history_dimension: former_shareholders
  preview_fields: [share_ratio, subscribed_capital, paid_in_capital]
  sort_field: share_ratio
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东名称}
    shareholder_type: {type: text, en: Shareholder type, zh: 股东类型}
    share_ratio: {type: percent, en: Stake, zh: 持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    paid_in_capital: {type: money, en: Paid-in capital, zh: 实缴出资额}
    contribution_method: {type: text, en: Form of contribution, zh: 出资方式}
    subscribed_on: {type: date, en: Subscription date, zh: 认缴出资日期}

top_shareholders:
  label: {en: Top ten shareholders (listed), zh: 十大股东}
  severity: low
  origin: imported
  identity_fields: [shareholder]
  title_field: shareholder
  date_field: period_end
  is_whole_list: true
  history_dimension: former_shareholders
  preview_fields: [share_ratio, share_count, share_class]
  sort_field: share_ratio
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东名称}
    share_class: {type: text, en: Share class, zh: 股份类型}
    share_count: {type: integer, en: Shares held, zh: 持股数量}
    share_ratio: {type: percent, en: Stake, zh: 占总股本比例}
    share_count_change: {type: integer, en: Change in shares, zh: 持股变动}
    period_end: {type: date, en: Period end, zh: 报告期}

outbound_investments:
  label: {en: Outbound investments, zh: 对外投资}
  severity: low
  origin: derived
  identity_fields: [investee]
  title_field: investee
  date_field: founded_on
  status_field: registration_status
  preview_fields: [share_ratio, subscribed_capital]
  fields:
    investee: {type: party, en: Investee, zh: 被投资企业}
    representative: {type: party, en: Legal representative, zh: 法定代表人}
    share_ratio: {type: percent, en: Stake, zh: 持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    founded_on: {type: date, en: Founded on, zh: 成立日期}

equity_structure:
  label: {en: Equity structure, zh: 股权结构}
  severity: info
  origin: derived
  identity_fields: [holder, held_company]
  title_field: holder
  preview_fields: [held_company, share_ratio, person_match]
  fields:
    holder: {type: party, en: Holder, zh: 股东}
    held_company: {type: party, en: Company held, zh: 被持股企业}
    depth: {type: integer, en: Level, zh: 层级}
    share_ratio: {type: percent, en: Direct stake, zh: 直接持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    person_match: {type: label, en: Identification, zh: 人员匹配方式}

relationship_graph:
  label: {en: Relationship graph, zh: 关系图谱}
  severity: info
  origin: derived
  identity_fields: [source_party, target_party, relationship]
  title_field: target_party
  status_field: relationship
  preview_fields: [position, share_ratio]
  fields:
    source_party: {type: party, en: Party, zh: 主体}
    target_party: {type: party, en: Related party, zh: 关联对象}
    relationship: {type: label, en: Relationship, zh: 关系类型}
    position: {type: text, en: Position, zh: 职务}
    share_ratio: {type: percent, en: Stake, zh: 持股比例}

actual_controllers:
  label: {en: Actual controllers (inferred), zh: 疑似实际控制人}
  severity: high
  origin: derived
  identity_fields: [controller]
  title_field: controller
  status_field: control_type
  preview_fields: [total_share_ratio, voting_ratio, control_path, person_match]
  fields:
    controller: {type: party, en: Controller, zh: 实际控制人}
    control_type: {type: label, en: Basis, zh: 认定依据}
    total_share_ratio: {type: percent, en: Total stake, zh: 总持股比例}
    voting_ratio: {type: percent, en: Voting rights, zh: 表决权比例}
    control_path: {type: text, en: Chain of control, zh: 控制链}
    person_match: {type: label, en: Identification, zh: 人员匹配方式}

beneficial_owners:
  label: {en: Beneficial owners (inferred), zh: 受益所有人}
  severity: medium
  origin: derived
  identity_fields: [owner]
  title_field: owner
  status_field: benefit_type
  preview_fields: [total_share_ratio, ownership_path, person_match]
  fields:
    owner: {type: party, en: Beneficial owner, zh: 受益所有人}
    benefit_type: {type: label, en: Basis, zh: 受益类型}
    total_share_ratio: {type: percent, en: Ultimate stake, zh: 最终受益股份}
    position: {type: text, en: Position, zh: 任职类型}
    ownership_path: {type: text, en: Chain of holdings, zh: 股权链}
    person_match: {type: label, en: Identification, zh: 人员匹配方式}

controlled_companies:
  label: {en: Controlled companies, zh: 控制企业}
  severity: low
  origin: derived
  identity_fields: [controlled_company]
  title_field: controlled_company
  status_field: registration_status
  preview_fields: [total_share_ratio, control_path]
  fields:
    controlled_company: {type: party, en: Controlled company, zh: 企业名称}
    total_share_ratio: {type: percent, en: Stake via controlled companies, zh: 经控制链持股比例}
    depth: {type: integer, en: Level, zh: 持股层级}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    control_path: {type: text, en: Chain of holdings, zh: 投资链}

group_members:
  label: {en: Group members, zh: 集团成员}
  severity: info
  origin: derived
  identity_fields: [member]
  title_field: member
  date_field: founded_on
  status_field: registration_status
  preview_fields: [relationship, controller, registered_capital]
  fields:
    member: {type: party, en: Member, zh: 成员企业}
    relationship: {type: label, en: Relationship, zh: 关联关系}
    controller: {type: party, en: Group head, zh: 集团控制方}
    registered_capital: {type: money, en: Registered capital, zh: 注册资本}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    founded_on: {type: date, en: Founded on, zh: 成立日期}

officer_external_roles:
  label: {en: Officers' outside roles and holdings, zh: 董监高对外投资及任职}
  severity: low
  origin: derived
  identity_fields: [officer, company]
  title_field: company
  status_field: registration_status
  preview_fields: [officer, role, position, share_ratio]
  fields:
    officer: {type: party, en: Name, zh: 姓名}
    company: {type: party, en: Company, zh: 关联企业}
    role: {type: label, en: Role, zh: 担任角色}
    position: {type: text, en: Position, zh: 职务}
    share_ratio: {type: percent, en: Stake, zh: 持股比例}
    registration_status: {type: text, en: Registration status, zh: 登记状态}

suspected_affiliates:
  label: {en: Suspected affiliates, zh: 疑似关联方}
  severity: info
  origin: derived
  identity_fields: [affiliate, match_type]
  title_field: affiliate
  status_field: registration_status
  preview_fields: [match_type, shared_value]
  fields:
    affiliate: {type: party, en: Affiliate, zh: 企业名称}
    match_type: {type: label, en: Matched by, zh: 疑似关联类型}
    shared_value: {type: text, en: "Shared phone, e-mail or address", zh: 相同电话、邮箱或地址}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
