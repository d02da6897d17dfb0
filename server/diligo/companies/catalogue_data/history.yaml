change_history:
  label: {en: Change history, zh: 变更记录}
  severity: medium
  origin: imported
  identity_fields: [changed_on, change_item, value_after]
  title_field: change_item
  date_field: changed_on
  fields:
    change_item: {type: text, en: Change item, zh: 变更事项}
    value_before: {type: text, en: Value before, zh: 变更前}
    value_after: {type: text, en: Value after, zh: 变更后}
    changed_on: {type: date, en: Changed, zh: 变更日期}

equity_changes:
  label: {en: Equity transfers, zh: 股权变更}
  severity: low
  origin: imported
  identity_fields: [shareholder, changed_on]
  title_field: shareholder
  date_field: changed_on
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东}
    ratio_before: {type: percent, en: Ratio before, zh: 变更前股权比例}
    ratio_after: {type: percent, en: Ratio after, zh: 变更后股权比例}
    changed_on: {type: date, en: Changed, zh: 股权变更日期}
    published_on: {type: date, en: Published, zh: 公示日期}

former_names:
  label: {en: Former names, zh: 曾用名}
  severity: info
  origin: imported
  identity_fields: [former_name, valid_to]
  title_field: former_name
  date_field: valid_to
  fields:
    former_name: {type: text, en: Former name, zh: 曾用名}
    valid_from: {type: date, en: Valid from, zh: 起始日期}
    valid_to: {type: date, en: Valid to, zh: 截止日期}

former_legal_representatives:
  label: {en: Former legal representatives, zh: 历史法定代表人}
  severity: info
  origin: imported
  identity_fields: [representative, term_ended_on]
  title_field: representative
  date_field: term_ended_on
  fields:
    representative: {type: party, en: Representative, zh: 姓名}
    appointed_on: {type: date, en: Appointed, zh: 任职日期}
    term_ended_on: {type: date, en: Term ended, zh: 卸任日期}

former_shareholders:
  label: {en: Former shareholders, zh: 历史股东}
  severity: info
  origin: imported
  identity_fields: [shareholder, exited_on]
  title_field: shareholder
  date_field: exited_on
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东名称}
    share_ratio: {type: percent, en: Share ratio, zh: 退出前持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    joined_on: {type: date, en: Joined, zh: 参股日期}
    exited_on: {type: date, en: Exited, zh: 退出日期}

former_officers:
  label: {en: Former officers, zh: 历史主要人员}
  severity: info
  origin: imported
  identity_fields: [officer, position, term_ended_on]
  title_field: officer
  date_field: term_ended_on
  fields:
    officer: {type: party, en: Officer, zh: 姓名}
    position: {type: text, en: Position, zh: 职务}
    appointed_on: {type: date, en: Appointed, zh: 任职日期}
    term_ended_on: {type: date, en: Term ended, zh: 卸任日期}

former_outbound_investments:
  label: {en: Former outbound investments, zh: 历史对外投资}
  severity: info
  origin: derived
  identity_fields: [investee, exited_on]
  title_field: investee
  date_field: exited_on
  fields:
    investee: {type: party, en: Investee, zh: 被投资企业}
    share_ratio: {type: percent, en: Share ratio, zh: 退出前持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    exited_on: {type: date, en: Exited, zh: 退出日期}

removed_dishonest_debtors:
  label: {en: Removed dishonest-debtor listings, zh: 历史失信被执行人}
  severity: info
  origin: derived
  identity_fields: [case_number]
  title_field: case_number
  date_field: removed_on
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    court: {type: text, en: Court, zh: 执行法院}
    conduct: {type: text, en: Conduct, zh: 失信行为}
    performance_status: {type: text, en: Performance status, zh: 履行情况}
    amount: {type: money, en: Amount, zh: 涉案金额}
    published_on: {type: date, en: Published, zh: 发布日期}
    removed_on: {type: date, en: Removed, zh: 移出日期}

closed_enforcements:
  label: {en: Closed enforcements, zh: 历史被执行人}
  severity: info
  origin: derived
  identity_fields: [case_number]
  title_field: case_number
  date_field: removed_on
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    court: {type: text, en: Court, zh: 执行法院}
    amount: {type: money, en: Amount, zh: 执行标的}
    filed_on: {type: date, en: Filed, zh: 立案日期}
    removed_on: {type: date, en: Removed, zh: 移出日期}

removed_abnormal_operations:
  label: {en: Removed abnormal-operation listings, zh: 历史经营异常}
  severity: info
  origin: derived
  identity_fields: [listed_on, listing_reason]
  title_field: listing_reason
  date_field: removed_on
  fields:
    listing_reason: {type: text, en: Listing reason, zh: 列入原因}
    authority: {type: text, en: Authority, zh: 列入决定机关}
    listed_on: {type: date, en: Listed, zh: 列入日期}
    removal_reason: {type: text, en: Removal reason, zh: 移出原因}
    removed_on: {type: date, en: Removed, zh: 移出日期}

removed_serious_violations:
  label: {en: Removed serious violations, zh: 历史严重违法}
  severity: info
  origin: derived
  identity_fields: [listed_on, listing_reason]
  title_field: listing_reason
  date_field: removed_on
  fields:
    listing_reason: {type: text, en: Listing reason, zh: 列入原因}
    authority: {type: text, en: Authority, zh: 列入决定机关}
    listed_on: {type: date, en: Listed, zh: 列入日期}
    removal_reason: {type: text, en: Removal reason, zh: 移出原因}
    removed_on: {type: date, en: Removed, zh: 移出日期}

removed_administrative_penalties:
  label: {en: Penalties no longer published, zh: 历史行政处罚}
  severity: info
  origin: derived
  identity_fields: [authority, decision_number]
  title_field: decision_number
  date_field: removed_on
  fields:
    decision_number: {type: text, en: Decision number, zh: 决定书文号}
    violation: {type: text, en: Violation, zh: 违法事实}
    penalty: {type: text, en: Penalty, zh: 处罚结果}
    amount: {type: money, en: Amount, zh: 罚款金额}
    authority: {type: text, en: Authority, zh: 处罚机关}
    decided_on: {type: date, en: Decided, zh: 处罚日期}
    removed_on: {type: date, en: Removed, zh: 停止公示日期}

lifted_consumption_restrictions:
  label: {en: Lifted high-consumption restrictions, zh: 历史限制高消费}
  severity: info
  origin: derived
  identity_fields: [case_number, restricted_person]
  title_field: case_number
  date_field: removed_on
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    restricted_person: {type: party, en: Restricted person, zh: 限消对象}
    applicant: {type: party, en: Applicant, zh: 申请人}
    court: {type: text, en: Court, zh: 执行法院}
    published_on: {type: date, en: Published, zh: 发布日期}
    removed_on: {type: date, en: Removed, zh: 解除日期}

lifted_equity_freezes:
  label: {en: Lifted equity freezes, zh: 历史股权冻结}
  severity: info
  origin: derived
  identity_fields: [notice_number, holder, target_company]
  title_field: notice_number
  date_field: removed_on
  fields:
    notice_number: {type: text, en: Notice number, zh: 执行通知书文号}
    holder: {type: party, en: Holder, zh: 被执行人}
    target_company: {type: party, en: Target company, zh: 冻结股权标的企业}
    amount: {type: money, en: Amount, zh: 股权数额}
    court: {type: text, en: Court, zh: 执行法院}
    frozen_from: {type: date, en: Frozen from, zh: 冻结开始日期}
    removed_on: {type: date, en: Removed, zh: 解除日期}

released_equity_pledges:
  label: {en: Released equity pledges, zh: 历史股权出质}
  severity: info
  origin: derived
  identity_fields: [registration_number]
  title_field: registration_number
  date_field: removed_on
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记编号}
    pledgor: {type: party, en: Pledgor, zh: 出质人}
    pledgee: {type: party, en: Pledgee, zh: 质权人}
    target_company: {type: party, en: Target company, zh: 出质股权标的企业}
    amount: {type: money, en: Amount, zh: 出质股权数额}
    registered_on: {type: date, en: Registered, zh: 登记日期}
    removed_on: {type: date, en: Removed, zh: 注销日期}
