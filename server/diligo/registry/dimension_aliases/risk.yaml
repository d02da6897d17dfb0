# Vendors', courts' and government lists' headers, by dimension. See ../header_aliases.yaml.

dishonest_debtors:
  court: [执行法院名称]
  conduct: [失信被执行人行为具体情形, 失信被执行人行为情况, 失信情形, 具体情形]
  performance_status: [被执行人的履行情况, 被执行人履行情况, 履行状态]
  basis_document_number: [执行依据案号, 执行依据]

enforcements:
  amount: [执行标的金额, 执行金额, 被执行金额]
  status: [案件状态]

abnormal_operations:
  listing_reason: [列入经营异常名录原因, 列入异常原因, 异常原因]
  authority: [作出决定机关(列入), 作出决定机关, 决定机关, 列入机关]
  removal_reason: [移出经营异常名录原因, 移除原因]

administrative_penalties:
  decision_number: [行政处罚决定书文号, 行政处罚决定文书号, 处罚决定书文号, 决定文书号, 处罚文号, 文书号]
  violation: [主要违法事实, 处罚事由, 处罚事由/违法行为类型, 违法行为类型, 违法行为]
  penalty: [处罚内容, 处罚结果/内容, 行政处罚内容]
  amount: [处罚金额, 罚款]
  authority: [处罚单位, 决定机关, 决定机关名称, 作出行政处罚决定机关名称, 处罚机构]
  decided_on: [处罚决定日期, 决定日期, 作出行政处罚决定日期, 处罚时间]
  publicity_ends_on: [公示截止期, 公示截止时间]

serious_violations:
  listing_reason: [列入严重违法失信企业名单原因, 列入严重违法失信名单原因, 列入严重违法失信企业名单(黑名单)原因]
  authority: [作出决定机关(列入), 作出决定机关, 决定机关, 列入机关]
  removal_reason: [移出严重违法失信企业名单原因, 移出严重违法失信名单原因, 移除原因]

litigation:
  case_title: [文书标题, 裁判文书标题, 文书名称]
  amount: [涉案金额, 诉讼金额]
  outcome: [判决结果, 案件结果]
  judged_on: [判决日期, 裁判时间, 判决时间]

case_filings:
  court: [立案法院, 审理法院]

court_hearings:
  court: [审理法院, 开庭法院]
  courtroom: [开庭地点, 审理法庭]
  hearing_on: [开庭时间]

court_notices:
  court: [公告人]
  content: [内容]
  published_on: [刊登时间, 公告日期]

service_notices:
  title: [送达公告名称, 公告标题, 标题]
  court: [法院名称]

pre_litigation_mediations:
  case_number: [诉前调解案号, 调解案号]
  court: [调解法院]

labor_arbitrations:
  applicant: [仲裁申请人, 原告]
  respondent: [仲裁被申请人, 被告]

consumption_restrictions:
  restricted_person: [限消令对象, 限制消费对象, 被限制消费人, 限制消费人员]
  applicant: [申请执行人, 申请人信息]

terminated_enforcements:
  terminated_on: [终本时间, 终结本次执行日期, 终结日期]
  unpaid_amount: [未执行金额, 未履行标的]

exit_restrictions:
  restricted_person: [被限制出境人, 限制出境人员]
  applicant: [申请人]
  amount: [执行标的金额]

equity_freezes:
  notice_number: [执行通知文书号, 执行通知文号, 协助公示通知书文号]
  target_company: [股权被执行的企业, 被冻结股权企业]
  amount: [冻结股权数额, 冻结金额, 被执行人持有股权数额]
  status: [类型/状态, 冻结状态]
  frozen_from: [冻结起始日期, 冻结期限自, 冻结日期自]
  frozen_to: [冻结截止日期, 冻结期限至, 冻结日期至]

judicial_auctions:
  title: [拍卖公告, 拍卖标的, 标的名称]
  court: [委托法院, 执行法院]
  starting_price: [起拍价格]
  appraised_value: [评估价格]
  auction_on: [拍卖时间, 开拍时间]

bankruptcy_cases:
  case_type: [破产类型]
  administrator: [管理人机构, 破产管理人]
  published_on: [公开时间]

liquidations:
  committee_head: [清算负责人]
  committee_members: [清算成员名称, 清算组成员名称]
  filed_on: [备案日期]

cancellation_filings:
  notice_from: [公告开始日期, 公告期自]
  notice_to: [公告结束日期, 公告期至]

simplified_cancellations:
  objection: [异议内容]
  outcome: [注销结果, 简易注销审核结果]
  notice_from: [公告期自, 公告起始日期]
  notice_to: [公告期至, 公告截止日期]

capital_reduction_notices:
  capital_before: [原注册资本, 变更前注册资本]
  capital_after: [变更后注册资本]

environmental_penalties:
  decision_number: [环保处罚决定书文号, 决定文书号]
  violation: [环境违法行为, 处罚事由]
  amount: [罚款金额]
  authority: [环保部门, 处罚部门]

tax_arrears:
  tax_type: [税种, 所欠税种]
  arrears_balance: [欠税金额]
  new_arrears: [当前新发生的欠税余额, 当期新发生欠税金额, 新发生欠税金额]
  authority: [税务机关, 主管税务机关]

tax_violations:
  violation: [违法事实]
  penalty: [相关法律依据及税务处理处罚情况, 法律依据及处理处罚情况]
  authority: [税务机关, 检查机关]

abnormal_taxpayers:
  listing_reason: [非正常户认定原因]
  authority: [税务机关, 主管税务机关]
  listed_on: [非正常户认定日期, 认定时间]

equity_pledges:
  registration_number: [质权登记编号]
  target_company: [标的企业, 标的方]
  amount: [出质股权数, 出质金额]
  registered_on: [股权出质设立登记日期, 股权出质登记日期]

stock_pledges:
  pledgor: [股东名称, 质押股东]
  pledgee: [质押机构, 质押方]
  share_count: [质押股数, 质押股份总数]
  market_value: [质押市值]
  pledged_ratio: [占所持比例, 占其所持股份比例]
  status: [质押状态]

chattel_mortgages:
  amount: [被担保债权数额, 担保金额]
  debt_term: [债务人履行债务的期限]
  mortgagee: [抵押权人名称]

land_mortgages:
  location: [宗地坐落, 宗地位置]
  mortgagor: [土地抵押人, 土地抵押人名称]
  mortgagee: [土地抵押权人]
  land_use: [抵押土地用途]
  starts_on: [起始登记日期, 抵押开始时间]
  ends_on: [结束登记日期, 抵押结束时间]

external_guarantees:
  guarantor: [担保人]
  guaranteed_party: [被担保人]
  guarantee_type: [担保类型]
  performance_status: [是否履行完毕]

debt_defaults:
  instrument_name: [违约债券简称, 违约债券, 票据名称]
  instrument_type: [违约类型]
  overdue_principal: [违约本金, 逾期本金]
  overdue_interest: [违约利息, 逾期利息]
  first_default_on: [违约日期]

disciplinary_listings:
  list_type: [惩戒名单类型, 黑名单类型, 名单名称]
  sector: [所属领域]
  authority: [认定部门, 认定机关]
  listed_on: [认定日期]
