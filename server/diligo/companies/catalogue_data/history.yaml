change_history:
  label: {en: Change history, zh: 变更记录}
  severity: medium
  origin: imported
  identity_fields: [changed_on, change_item, value_after]
  title_field: change_item
  date_field: changed_on
  preview_fields: [value_before, value_after]
  fields:
    change_item: {type: text, en: Item changed, zh: 变更事项}
    value_before: {type: text, en: Before, zh: 变更前}
    value_after: {type: text, en: After, zh: 变更后}
    changed_on: {type: date, en: Changed on, zh: 变更日期}

equity_changes:
  label: {en: Equity transfers, zh: 股权变更}
  severity: low
  origin: imported
  identity_fields: [shareholder, changed_on]
  title_field: shareholder
  date_field: changed_on
  preview_fields: [ratio_before, ratio_after]
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东}
    ratio_before: {type: percent, en: Stake before, zh: 变更前股权比例}
    ratio_after: {type: percent, en: Stake after, zh: 变更后股权比例}
    changed_on: {type: date, en: Changed on, zh: 股权变更日期}
    published_on: {type: date, en: Published on, zh: 公示日期}

former_names:
  label: {en: Former names, zh: 曾用名}
  severity: info
  origin: imported
  identity_fields: [former_name, valid_to]
  title_field: former_name
  date_field: valid_to
  preview_fields: [valid_from]
  fields:
    former_name: {type: text, en: Former name, zh: 曾用名}
    valid_from: {type: date, en: Valid from, zh: 起始日期}
    valid_to: {type: date, en: Valid until, zh: 截止日期}

former_legal_representatives:
  label: {en: Former legal representatives, zh: 历史法定代表人}
  severity: info
  origin: imported
  identity_fields: [representative, term_ended_on]
  title_field: representative
  date_field: term_ended_on
  preview_fields: [appointed_on]
  fields:
    representative: {type: party, en: Name, zh: 姓名}
    appointed_on: {type: date, en: Appointed on, zh: 任职日期}
    term_ended_on: {type: date, en: Left office on, zh: 卸任日期}

former_shareholders:
  label: {en: Former shareholders, zh: 历史股东}
  severity: info
  origin: imported
  identity_fields: [shareholder, exited_on]
  title_field: shareholder
  date_field: exited_on
  preview_fields: [share_ratio, subscribed_capital]
  fields:
    shareholder: {type: party, en: Shareholder, zh: 股东名称}
    share_ratio: {type: percent, en: Last stake, zh: 退出前持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    joined_on: {type: date, en: Joined on, zh: 参股日期}
    exited_on: {type: date, en: Exited on, zh: 退出日期}

former_officers:
  label: {en: Former officers, zh: 历史主要人员}
  severity: info
  origin: imported
  identity_fields: [officer, position, term_ended_on]
  title_field: officer
  date_field: term_ended_on
  preview_fields: [position]
  fields:
    officer: {type: party, en: Name, zh: 姓名}
    position: {type: text, en: Position, zh: 职务}
    appointed_on: {type: date, en: Appointed on, zh: 任职日期}
    term_ended_on: {type: date, en: Left office on, zh: 卸任日期}

former_outbound_investments:
  label: {en: Former outbound investments, zh: 历史对外投资}
  severity: info
  origin: derived
  identity_fields: [investee, exited_on]
  title_field: investee
  date_field: exited_on
  status_field: registration_status
  preview_fields: [share_ratio, subscribed_capital]
  fields:
    investee: {type: party, en: Investee, zh: 被投资企业}
    share_ratio: {type: percent, en: Last stake, zh: 退出前持股比例}
    subscribed_capital: {type: money, en: Subscribed capital, zh: 认缴出资额}
    registration_status: {type: text, en: Registration status, zh: 登记状态}
    exited_on: {type: date, en: Exited on, zh: 退出日期}

removed_dishonest_debtors:
  label: {en: Removed dishonest-debtor listings, zh: 历史失信被执行人}
  severity: info
  origin: derived
  identity_fields: [case_number]
  title_field: case_number
  date_field: removed_on
  status_field: performance_status
  preview_fields: [amount, court]
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    conduct: {type: text, en: Dishonest conduct, zh: 失信行为}
    performance_status: {type: text, en: Performance, zh: 履行情况}
    amount: {type: money, en: Amount involved, zh: 涉案金额}
    published_on: {type: date, en: Published on, zh: 发布日期}
    removed_on: {type: date, en: Removal noticed on, zh: 发现移出日期}

closed_enforcements:
  label: {en: Former enforcements, zh: 历史被执行人}
  severity: info
  origin: derived
  identity_fields: [case_number]
  title_field: case_number
  date_field: removed_on
  status_field: status
  preview_fields: [amount, court]
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    amount: {type: money, en: Amount under enforcement, zh: 执行标的}
    filed_on: {type: date, en: Filed on, zh: 立案日期}
    status: {type: text, en: Status, zh: 执行状态}
    removed_on: {type: date, en: Removal noticed on, zh: 发现移出日期}

removed_abnormal_operations:
  label: {en: Removed abnormal-operation listings, zh: 历史经营异常}
  severity: info
  origin: derived
  identity_fields: [listed_on, listing_reason]
  title_field: listing_reason
  date_field: removed_on
  preview_fields: [listed_on, removal_reason]
  fields:
    listing_reason: {type: text, en: Reason for listing, zh: 列入原因}
    authority: {type: text, en: Listing authority, zh: 列入决定机关}
    listed_on: {type: date, en: Listed on, zh: 列入日期}
    removal_reason: {type: text, en: Reason for removal, zh: 移出原因}
    removed_on: {type: date, en: Removed on, zh: 移出日期}

removed_serious_violations:
  label: {en: Removed serious violations, zh: 历史严重违法}
  severity: info
  origin: derived
  identity_fields: [listed_on, listing_reason]
  title_field: listing_reason
  date_field: removed_on
  preview_fields: [listed_on, removal_reason]
  fields:
    listing_reason: {type: text, en: Reason for listing, zh: 列入原因}
    authority: {type: text, en: Listing authority, zh: 列入决定机关}
    listed_on: {type: date, en: Listed on, zh: 列入日期}
    removal_reason: {type: text, en: Reason for removal, zh: 移出原因}
    removed_on: {type: date, en: Removed on, zh: 移出日期}

removed_administrative_penalties:
  label: {en: Penalties no longer published, zh: 历史行政处罚}
  severity: info
  origin: derived
  identity_fields: [authority, decision_number]
  title_field: decision_number
  date_field: removed_on
  preview_fields: [violation, amount, authority]
  fields:
    decision_number: {type: text, en: Decision number, zh: 决定书文号}
    violation: {type: text, en: Violation, zh: 违法事实}
    penalty: {type: text, en: Penalty, zh: 处罚结果}
    amount: {type: money, en: Fine, zh: 罚款金额}
    authority: {type: text, en: Issuing authority, zh: 处罚机关}
    decided_on: {type: date, en: Decision date, zh: 处罚日期}
    removed_on: {type: date, en: Publication ended on, zh: 停止公示日期}

lifted_consumption_restrictions:
  label: {en: Former high-consumption restrictions, zh: 历史限制高消费}
  severity: info
  origin: derived
  identity_fields: [case_number, restricted_person]
  title_field: case_number
  date_field: removed_on
  preview_fields: [restricted_person, applicant]
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    restricted_person: {type: party, en: Restricted party, zh: 限消对象}
    applicant: {type: party, en: Applicant, zh: 申请人}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    published_on: {type: date, en: Published on, zh: 发布日期}
    removed_on: {type: date, en: Removal noticed on, zh: 发现移出日期}

lifted_equity_freezes:
  label: {en: Former equity freezes, zh: 历史股权冻结}
  severity: info
  origin: derived
  identity_fields: [notice_number, holder, target_company]
  title_field: notice_number
  date_field: removed_on
  status_field: status
  preview_fields: [holder, target_company, amount]
  fields:
    notice_number: {type: text, en: Enforcement notice number, zh: 执行通知书文号}
    holder: {type: party, en: Debtor, zh: 被执行人}
    target_company: {type: party, en: Equity held in, zh: 冻结股权标的企业}
    amount: {type: money, en: Equity frozen, zh: 股权数额}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    frozen_from: {type: date, en: Frozen from, zh: 冻结开始日期}
    status: {type: text, en: Status, zh: 状态}
    removed_on: {type: date, en: Removal noticed on, zh: 发现移出日期}

released_equity_pledges:
  label: {en: Former equity pledges, zh: 历史股权出质}
  severity: info
  origin: derived
  identity_fields: [registration_number]
  title_field: registration_number
  date_field: removed_on
  status_field: status
  preview_fields: [pledgor, pledgee, amount]
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记编号}
    pledgor: {type: party, en: Pledgor, zh: 出质人}
    pledgee: {type: party, en: Pledgee, zh: 质权人}
    target_company: {type: party, en: Equity held in, zh: 出质股权标的企业}
    amount: {type: money, en: Equity pledged, zh: 出质股权数额}
    registered_on: {type: date, en: Registered on, zh: 登记日期}
    status: {type: text, en: Status, zh: 状态}
    removed_on: {type: date, en: Removal noticed on, zh: 发现移出日期}
