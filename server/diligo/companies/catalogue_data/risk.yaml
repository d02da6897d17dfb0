dishonest_debtors:
  label: {en: Dishonest-debtor listings, zh: 失信被执行人}
  severity: high
  origin: imported
  identity_fields: [case_number]
  title_field: case_number
  date_field: published_on
  history_dimension: removed_dishonest_debtors
  status_field: performance_status
  preview_fields: [amount, court, conduct]
  resolution: {wordings: [已履行, 全部履行, 全部已履行, 已全部履行, 履行完毕, 已履行完毕]}
  score: {weight: 10, order: 1}
  red_flag_level: high
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    basis_document_number: {type: text, en: Underlying ruling, zh: 执行依据文号}
    conduct: {type: text, en: Dishonest conduct, zh: 失信行为}
    performance_status: {type: text, en: Performance, zh: 履行情况}
    amount: {type: money, en: Amount involved, zh: 涉案金额}
    filed_on: {type: date, en: Filed on, zh: 立案日期}
    published_on: {type: date, en: Published on, zh: 发布日期}

enforcements:
  label: {en: Persons subject to enforcement, zh: 被执行人}
  severity: high
  origin: imported
  identity_fields: [case_number]
  title_field: case_number
  date_field: filed_on
  history_dimension: closed_enforcements
  status_field: status
  preview_fields: [amount, court]
  # 结案 is omitted: a court also closes a case in which nothing was recovered.
  resolution: {wordings: [已履行, 履行完毕, 已履行完毕, 执行完毕, 已执行完毕]}
  score: {weight: 5, order: 2}
  red_flag_level: medium
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    amount: {type: money, en: Amount under enforcement, zh: 执行标的}
    status: {type: text, en: Status, zh: 执行状态}
    filed_on: {type: date, en: Filed on, zh: 立案日期}

abnormal_operations:
  label: {en: Abnormal-operation listings, zh: 经营异常}
  severity: high
  origin: imported
  identity_fields: [listed_on, listing_reason]
  title_field: listing_reason
  date_field: listed_on
  history_dimension: removed_abnormal_operations
  preview_fields: [authority]
  resolution: {date_field: removed_on}
  score: {weight: 4, order: 3}
  red_flag_level: medium
  fields:
    listing_reason: {type: text, en: Reason for listing, zh: 列入原因}
    authority: {type: text, en: Listing authority, zh: 列入决定机关}
    listed_on: {type: date, en: Listed on, zh: 列入日期}
    removal_reason: {type: text, en: Reason for removal, zh: 移出原因}
    removed_on: {type: date, en: Removed on, zh: 移出日期}

administrative_penalties:
  label: {en: Administrative penalties, zh: 行政处罚}
  severity: medium
  origin: imported
  identity_fields: [authority, decision_number]
  title_field: decision_number
  date_field: decided_on
  history_dimension: removed_administrative_penalties
  preview_fields: [violation, amount, authority]
  resolution: {date_field: publicity_ends_on, ends_publication_only: true}
  score: {weight: 3, order: 4, merged_dimension: environmental_penalties, merge_field: decision_number}
  fields:
    decision_number: {type: text, en: Decision number, zh: 决定书文号}
    violation: {type: text, en: Violation, zh: 违法事实}
    penalty: {type: text, en: Penalty, zh: 处罚结果}
    amount: {type: money, en: Fine, zh: 罚款金额}
    authority: {type: text, en: Issuing authority, zh: 处罚机关}
    decided_on: {type: date, en: Decision date, zh: 处罚日期}
    publicity_ends_on: {type: date, en: Public until, zh: 公示截止日期}

serious_violations:
  label: {en: Serious violations, zh: 严重违法}
  severity: high
  origin: imported
  identity_fields: [listed_on, listing_reason]
  title_field: listing_reason
  date_field: listed_on
  history_dimension: removed_serious_violations
  preview_fields: [authority]
  resolution: {date_field: removed_on}
  score: {weight: 2, order: 5}
  red_flag_level: high
  fields:
    listing_reason: {type: text, en: Reason for listing, zh: 列入原因}
    authority: {type: text, en: Listing authority, zh: 列入决定机关}
    listed_on: {type: date, en: Listed on, zh: 列入日期}
    removal_reason: {type: text, en: Reason for removal, zh: 移出原因}
    removed_on: {type: date, en: Removed on, zh: 移出日期}

litigation:
  label: {en: Litigation, zh: 法律诉讼}
  severity: medium
  origin: imported
  identity_fields: [case_number]
  title_field: case_number
  date_field: judged_on
  status_field: role
  preview_fields: [cause, counterparty, amount]
  role: {wording_field: role}
  score: {weight: 1, order: 6, window_years: 3}
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    case_title: {type: text, en: Case title, zh: 案件名称}
    cause: {type: text, en: Cause of action, zh: 案由}
    role: {type: text, en: Company's role, zh: 案件身份}
    counterparty: {type: party, en: Other party, zh: 对方当事人}
    court: {type: text, en: Court, zh: 审理法院}
    amount: {type: money, en: Amount in dispute, zh: 案件金额}
    outcome: {type: text, en: Ruling, zh: 裁判结果}
    judged_on: {type: date, en: Judgment date, zh: 裁判日期}

case_filings:
  label: {en: Case filings, zh: 立案信息}
  severity: medium
  origin: imported
  identity_fields: [case_number]
  title_field: case_number
  date_field: filed_on
  status_field: role
  preview_fields: [cause, counterparty, status]
  role: {wording_field: role}
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    cause: {type: text, en: Cause of action, zh: 案由}
    role: {type: text, en: Company's role, zh: 案件身份}
    counterparty: {type: party, en: Other party, zh: 对方当事人}
    court: {type: text, en: Court, zh: 受理法院}
    status: {type: text, en: Status, zh: 案件状态}
    filed_on: {type: date, en: Filed on, zh: 立案日期}

court_hearings:
  label: {en: Court hearings, zh: 开庭公告}
  severity: medium
  origin: imported
  identity_fields: [case_number, hearing_on]
  title_field: case_number
  date_field: hearing_on
  status_field: role
  preview_fields: [cause, counterparty, court]
  role: {wording_field: role}
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    cause: {type: text, en: Cause of action, zh: 案由}
    role: {type: text, en: Company's role, zh: 案件身份}
    counterparty: {type: party, en: Other party, zh: 对方当事人}
    court: {type: text, en: Court, zh: 法院}
    courtroom: {type: text, en: Courtroom, zh: 法庭}
    hearing_on: {type: date, en: Hearing date, zh: 开庭日期}

court_notices:
  label: {en: Court notices, zh: 法院公告}
  severity: medium
  origin: imported
  identity_fields: [case_number, notice_type, published_on]
  title_field: case_number
  date_field: published_on
  status_field: role
  preview_fields: [notice_type, cause, court]
  role: {wording_field: role}
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    notice_type: {type: text, en: Notice type, zh: 公告类型}
    cause: {type: text, en: Cause of action, zh: 案由}
    role: {type: text, en: Company's role, zh: 案件身份}
    counterparty: {type: party, en: Other party, zh: 对方当事人}
    court: {type: text, en: Court, zh: 公告法院}
    content: {type: text, en: Content, zh: 公告内容}
    published_on: {type: date, en: Published on, zh: 刊登日期}

service_notices:
  label: {en: Service-of-process notices, zh: 送达公告}
  severity: low
  origin: imported
  identity_fields: [case_number, title, published_on]
  title_field: title
  date_field: published_on
  status_field: role
  preview_fields: [case_number, cause, court]
  role: {wording_field: role}
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    title: {type: text, en: Title, zh: 公告名称}
    cause: {type: text, en: Cause of action, zh: 案由}
    role: {type: text, en: Company's role, zh: 案件身份}
    court: {type: text, en: Court, zh: 法院}
    published_on: {type: date, en: Published on, zh: 发布日期}

pre_litigation_mediations:
  label: {en: Pre-litigation mediations, zh: 诉前调解}
  severity: low
  origin: imported
  identity_fields: [case_number]
  title_field: case_number
  date_field: filed_on
  status_field: role
  preview_fields: [cause, counterparty, court]
  role: {wording_field: role}
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    cause: {type: text, en: Cause of action, zh: 案由}
    role: {type: text, en: Company's role, zh: 案件身份}
    counterparty: {type: party, en: Other party, zh: 对方当事人}
    court: {type: text, en: Court, zh: 法院}
    filed_on: {type: date, en: Filed on, zh: 立案日期}

labor_arbitrations:
  label: {en: Labour arbitrations, zh: 劳动仲裁}
  severity: low
  origin: imported
  identity_fields: [case_number, notice_type]
  title_field: case_number
  date_field: published_on
  preview_fields: [notice_type, applicant, respondent]
  role: {respondent_field: respondent, claimant_field: applicant}
  fields:
    case_number: {type: text, en: Case number, zh: 仲裁案号}
    notice_type: {type: text, en: Notice type, zh: 公告类型}
    applicant: {type: party, en: Applicant, zh: 申请人}
    respondent: {type: party, en: Respondent, zh: 被申请人}
    published_on: {type: date, en: Published on, zh: 发布日期}

consumption_restrictions:
  label: {en: High-consumption restrictions, zh: 限制高消费}
  severity: high
  origin: imported
  identity_fields: [case_number, restricted_person]
  title_field: case_number
  date_field: published_on
  history_dimension: lifted_consumption_restrictions
  preview_fields: [restricted_person, applicant, amount]
  role: {respondent_field: restricted_person, claimant_field: applicant}
  red_flag_level: high
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    restricted_person: {type: party, en: Restricted party, zh: 限消对象}
    applicant: {type: party, en: Applicant, zh: 申请人}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    amount: {type: money, en: Amount involved, zh: 涉案金额}
    filed_on: {type: date, en: Filed on, zh: 立案日期}
    published_on: {type: date, en: Published on, zh: 发布日期}

terminated_enforcements:
  label: {en: Enforcements ended without recovery, zh: 终本案件}
  severity: high
  origin: imported
  identity_fields: [case_number]
  title_field: case_number
  date_field: terminated_on
  preview_fields: [unpaid_amount, amount, court]
  red_flag_level: high
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    amount: {type: money, en: Amount under enforcement, zh: 执行标的}
    unpaid_amount: {type: money, en: Unpaid amount, zh: 未履行金额}
    filed_on: {type: date, en: Filed on, zh: 立案日期}
    terminated_on: {type: date, en: Ended on, zh: 终本日期}

exit_restrictions:
  label: {en: Exit restrictions, zh: 限制出境}
  severity: high
  origin: imported
  identity_fields: [case_number, restricted_person]
  title_field: case_number
  date_field: published_on
  preview_fields: [restricted_person, applicant, amount]
  role: {respondent_field: restricted_person, claimant_field: applicant}
  red_flag_level: medium
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    restricted_person: {type: party, en: Restricted person, zh: 限制出境对象}
    applicant: {type: party, en: Applicant, zh: 申请执行人}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    amount: {type: money, en: Amount under enforcement, zh: 执行标的}
    published_on: {type: date, en: Published on, zh: 发布日期}

equity_freezes:
  label: {en: Equity freezes, zh: 股权冻结}
  severity: high
  origin: imported
  identity_fields: [notice_number, holder, target_company]
  title_field: notice_number
  date_field: frozen_from
  history_dimension: lifted_equity_freezes
  status_field: status
  preview_fields: [holder, target_company, amount]
  resolution: {wordings: [解除, 已解除, 解除冻结, 已解除冻结, 解冻, 已解冻, 失效, 已失效]}
  role: {respondent_field: holder, third_party_field: target_company}
  red_flag_level: medium
  fields:
    notice_number: {type: text, en: Enforcement notice number, zh: 执行通知书文号}
    holder: {type: party, en: Debtor, zh: 被执行人}
    target_company: {type: party, en: Equity held in, zh: 冻结股权标的企业}
    amount: {type: money, en: Equity frozen, zh: 股权数额}
    court: {type: text, en: Enforcing court, zh: 执行法院}
    status: {type: text, en: Status, zh: 状态}
    frozen_from: {type: date, en: Frozen from, zh: 冻结开始日期}
    frozen_to: {type: date, en: Frozen until, zh: 冻结结束日期}

judicial_auctions:
  label: {en: Judicial auctions, zh: 司法拍卖}
  severity: high
  origin: imported
  identity_fields: [title, auction_on]
  title_field: title
  date_field: auction_on
  preview_fields: [starting_price, appraised_value, court]
  red_flag_level: medium
  fields:
    title: {type: text, en: Title, zh: 拍卖标题}
    court: {type: text, en: Disposing court, zh: 处置单位}
    starting_price: {type: money, en: Starting price, zh: 起拍价}
    appraised_value: {type: money, en: Appraised value, zh: 评估价}
    auction_on: {type: date, en: Auction date, zh: 拍卖日期}

bankruptcy_cases:
  label: {en: Bankruptcy and reorganisation, zh: 破产重整}
  severity: high
  origin: imported
  identity_fields: [case_number]
  title_field: case_number
  date_field: published_on
  status_field: case_type
  preview_fields: [applicant, respondent, court]
  role: {respondent_field: respondent, claimant_field: applicant}
  red_flag_level: high
  fields:
    case_number: {type: text, en: Case number, zh: 案号}
    case_type: {type: text, en: Case type, zh: 案件类型}
    applicant: {type: party, en: Applicant, zh: 申请人}
    respondent: {type: party, en: Respondent, zh: 被申请人}
    court: {type: text, en: Court, zh: 经办法院}
    administrator: {type: text, en: Administrator, zh: 管理人}
    published_on: {type: date, en: Published on, zh: 公开日期}

liquidations:
  label: {en: Liquidation, zh: 清算信息}
  severity: high
  origin: imported
  identity_fields: [filed_on]
  title_field: reason
  date_field: filed_on
  preview_fields: [committee_head]
  red_flag_level: high
  fields:
    committee_head: {type: party, en: Head of liquidation committee, zh: 清算组负责人}
    committee_members: {type: text, en: Committee members, zh: 清算组成员}
    reason: {type: text, en: Reason, zh: 清算原因}
    filed_on: {type: date, en: Filed on, zh: 清算组备案日期}

cancellation_filings:
  label: {en: Cancellation filings, zh: 注销备案}
  severity: high
  origin: imported
  identity_fields: [notice_from]
  title_field: reason
  date_field: notice_from
  status_field: status
  preview_fields: [authority, notice_to]
  resolution: {wordings: [已撤销, 撤销, 已撤回, 已终止]}
  red_flag_level: medium
  fields:
    reason: {type: text, en: Reason, zh: 注销原因}
    authority: {type: text, en: Registration authority, zh: 登记机关}
    status: {type: text, en: Status, zh: 公告状态}
    notice_from: {type: date, en: Creditor notice from, zh: 债权人公告开始日期}
    notice_to: {type: date, en: Creditor notice until, zh: 债权人公告结束日期}

simplified_cancellations:
  label: {en: Simplified cancellations, zh: 简易注销}
  severity: high
  origin: imported
  identity_fields: [notice_from]
  title_field: authority
  date_field: notice_from
  status_field: outcome
  preview_fields: [objection, notice_to]
  resolution: {wordings: [已撤销, 撤销, 已撤回, 不予受理]}
  red_flag_level: medium
  fields:
    authority: {type: text, en: Registration authority, zh: 登记机关}
    objection: {type: text, en: Objection, zh: 异议信息}
    outcome: {type: text, en: Outcome, zh: 简易注销结果}
    notice_from: {type: date, en: Notice from, zh: 公告开始日期}
    notice_to: {type: date, en: Notice until, zh: 公告结束日期}

capital_reduction_notices:
  label: {en: Capital-reduction notices, zh: 减资公告}
  severity: medium
  origin: imported
  identity_fields: [published_on]
  title_field: published_on
  date_field: published_on
  preview_fields: [capital_before, capital_after]
  fields:
    capital_before: {type: money, en: Capital before reduction, zh: 减资前注册资本}
    capital_after: {type: money, en: Capital after reduction, zh: 减资后注册资本}
    content: {type: text, en: Content, zh: 公告内容}
    published_on: {type: date, en: Published on, zh: 公告日期}
    notice_to: {type: date, en: Notice until, zh: 公告截止日期}

environmental_penalties:
  label: {en: Environmental penalties, zh: 环保处罚}
  severity: medium
  origin: imported
  identity_fields: [authority, decision_number]
  title_field: decision_number
  date_field: decided_on
  preview_fields: [violation, amount, authority]
  fields:
    decision_number: {type: text, en: Decision number, zh: 决定书文号}
    violation: {type: text, en: Violation, zh: 违法类型}
    penalty: {type: text, en: Penalty, zh: 处罚结果}
    amount: {type: money, en: Fine, zh: 处罚金额}
    authority: {type: text, en: Issuing authority, zh: 处罚单位}
    decided_on: {type: date, en: Decision date, zh: 处罚日期}

tax_arrears:
  label: {en: Tax-arrears notices, zh: 欠税公告}
  severity: medium
  origin: imported
  identity_fields: [authority, tax_type, published_on]
  title_field: tax_type
  date_field: published_on
  preview_fields: [arrears_balance, new_arrears, authority]
  fields:
    tax_type: {type: text, en: Tax type, zh: 欠税税种}
    arrears_balance: {type: money, en: Outstanding tax, zh: 欠税余额}
    new_arrears: {type: money, en: Newly overdue tax, zh: 当前新发生欠税金额}
    authority: {type: text, en: Published by, zh: 发布单位}
    published_on: {type: date, en: Published on, zh: 发布日期}

tax_violations:
  label: {en: Major tax violations, zh: 税收违法}
  severity: high
  origin: imported
  identity_fields: [authority, case_type, published_on]
  title_field: case_type
  date_field: published_on
  preview_fields: [violation, penalty, authority]
  red_flag_level: medium
  fields:
    case_type: {type: text, en: Nature of the case, zh: 案件性质}
    violation: {type: text, en: Violation, zh: 主要违法事实}
    penalty: {type: text, en: Penalty, zh: 处理处罚情况}
    authority: {type: text, en: Tax authority, zh: 所属税务机关}
    published_on: {type: date, en: Published on, zh: 发布日期}

abnormal_taxpayers:
  label: {en: Abnormal taxpayer status, zh: 税务非正常户}
  severity: high
  origin: imported
  identity_fields: [authority, listed_on]
  title_field: listing_reason
  date_field: listed_on
  preview_fields: [amount, tax_type, authority]
  red_flag_level: medium
  fields:
    taxpayer_number: {type: text, en: Taxpayer number, zh: 纳税人识别号}
    listing_reason: {type: text, en: Reason for listing, zh: 认定原因}
    tax_type: {type: text, en: Tax type, zh: 欠税税种}
    amount: {type: money, en: Tax owed, zh: 欠税金额}
    authority: {type: text, en: Listing authority, zh: 认定机关}
    listed_on: {type: date, en: Listed on, zh: 认定日期}

equity_pledges:
  label: {en: Equity pledges, zh: 股权出质}
  severity: medium
  origin: imported
  identity_fields: [registration_number]
  title_field: registration_number
  date_field: registered_on
  history_dimension: released_equity_pledges
  status_field: status
  preview_fields: [pledgor, pledgee, amount]
  resolution: {wordings: [无效, 失效, 注销, 已注销, 撤销, 已撤销, 解除, 已解除]}
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记编号}
    pledgor: {type: party, en: Pledgor, zh: 出质人}
    pledgee: {type: party, en: Pledgee, zh: 质权人}
    target_company: {type: party, en: Equity held in, zh: 出质股权标的企业}
    amount: {type: money, en: Equity pledged, zh: 出质股权数额}
    status: {type: text, en: Status, zh: 状态}
    registered_on: {type: date, en: Registered on, zh: 登记日期}

stock_pledges:
  label: {en: Listed-share pledges, zh: 股票质押}
  severity: medium
  origin: imported
  identity_fields: [pledgor, pledgee, announced_on]
  title_field: pledgor
  date_field: announced_on
  status_field: status
  preview_fields: [pledgee, share_count, pledged_ratio]
  resolution: {wordings: [解除质押, 已解除质押, 已解除, 已解押]}
  fields:
    pledgor: {type: party, en: Pledgor, zh: 质押人}
    pledgee: {type: party, en: Pledgee, zh: 质权人}
    share_count: {type: integer, en: Shares pledged, zh: 质押股份数量}
    market_value: {type: money, en: Market value, zh: 质押股份市值}
    pledged_ratio: {type: percent, en: Share of holding pledged, zh: 占所持股份比例}
    status: {type: text, en: Status, zh: 状态}
    announced_on: {type: date, en: Announced on, zh: 公告日期}

chattel_mortgages:
  label: {en: Chattel mortgages, zh: 动产抵押}
  severity: medium
  origin: imported
  identity_fields: [registration_number]
  title_field: registration_number
  date_field: registered_on
  status_field: status
  preview_fields: [mortgagee, amount, debt_term]
  resolution: {wordings: [无效, 失效, 注销, 已注销]}
  fields:
    registration_number: {type: text, en: Registration number, zh: 登记编号}
    mortgagor: {type: party, en: Mortgagor, zh: 抵押人}
    mortgagee: {type: party, en: Mortgagee, zh: 抵押权人}
    amount: {type: money, en: Secured debt, zh: 被担保主债权数额}
    debt_term: {type: text, en: Term of the debt, zh: 债务履行期限}
    authority: {type: text, en: Registration authority, zh: 登记机关}
    status: {type: text, en: Status, zh: 状态}
    registered_on: {type: date, en: Registered on, zh: 登记日期}

land_mortgages:
  label: {en: Land mortgages, zh: 土地抵押}
  severity: medium
  origin: imported
  identity_fields: [location, mortgagee, starts_on]
  title_field: location
  date_field: starts_on
  preview_fields: [mortgagee, amount, ends_on]
  fields:
    location: {type: text, en: Location, zh: 土地坐落}
    mortgagor: {type: party, en: Mortgagor, zh: 抵押人}
    mortgagee: {type: party, en: Mortgagee, zh: 抵押权人}
    land_area: {type: text, en: Land area, zh: 抵押面积}
    land_use: {type: text, en: Land use, zh: 土地用途}
    amount: {type: money, en: Secured amount, zh: 抵押金额}
    starts_on: {type: date, en: Start date, zh: 抵押起始日期}
    ends_on: {type: date, en: End date, zh: 抵押结束日期}

external_guarantees:
  label: {en: External guarantees, zh: 对外担保}
  severity: medium
  origin: imported
  identity_fields: [guaranteed_party, announced_on, amount]
  title_field: guaranteed_party
  date_field: announced_on
  status_field: performance_status
  preview_fields: [amount, guarantee_type]
  resolution: {wordings: [履行完毕, 已履行完毕, 已解除]}
  fields:
    guarantor: {type: party, en: Guarantor, zh: 担保方}
    guaranteed_party: {type: party, en: Guaranteed party, zh: 被担保方}
    guarantee_type: {type: text, en: Form of guarantee, zh: 担保方式}
    amount: {type: money, en: Guaranteed amount, zh: 担保金额}
    performance_status: {type: text, en: Performance status, zh: 履行状态}
    announced_on: {type: date, en: Announced on, zh: 公告日期}

debt_defaults:
  label: {en: Bond and bill defaults, zh: 违约事项}
  severity: high
  origin: imported
  identity_fields: [instrument_name, first_default_on]
  title_field: instrument_name
  date_field: first_default_on
  status_field: status
  preview_fields: [overdue_principal, overdue_interest]
  resolution: {wordings: [已兑付, 已全额兑付, 已偿还, 已结清]}
  red_flag_level: high
  fields:
    instrument_name: {type: text, en: Bond or bill, zh: 债券或票据名称}
    instrument_type: {type: text, en: Type, zh: 类型}
    status: {type: text, en: Status, zh: 违约状态}
    overdue_principal: {type: money, en: Overdue principal, zh: 累计违约本金}
    overdue_interest: {type: money, en: Overdue interest, zh: 累计违约利息}
    first_default_on: {type: date, en: First default, zh: 首次违约日期}
    matures_on: {type: date, en: Maturity date, zh: 到期日期}

disciplinary_listings:
  label: {en: Disciplinary listings, zh: 惩戒名单}
  severity: high
  origin: imported
  identity_fields: [list_type, authority, listed_on]
  title_field: list_type
  date_field: listed_on
  preview_fields: [listing_reason, authority]
  red_flag_level: medium
  fields:
    list_type: {type: text, en: List type, zh: 名单类型}
    sector: {type: text, en: Sector, zh: 惩戒领域}
    listing_reason: {type: text, en: Reason for listing, zh: 列入原因}
    authority: {type: text, en: Listing authority, zh: 列入机关}
    listed_on: {type: date, en: Listed on, zh: 列入日期}

related_party_risks:
  label: {en: Related-party risks, zh: 关联风险}
  severity: medium
  origin: derived
  identity_fields: [related_party, risk_dimension]
  title_field: related_party
  date_field: latest_event_on
  status_field: relationship
  preview_fields: [risk_dimension, record_count]
  fields:
    related_party: {type: party, en: Related party, zh: 关联方}
    relationship: {type: label, en: Relationship, zh: 关联关系}
    risk_dimension: {type: label, en: Type of risk, zh: 风险类型}
    record_count: {type: integer, en: Records, zh: 记录数量}
    latest_event_on: {type: date, en: Latest event, zh: 最近发生日期}
