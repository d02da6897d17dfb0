enforcement_total.title: {en: Debts under enforcement, zh: 被执行债务}
enforcement_total.text:
  en: "The company is the debtor in {count:# enforcement case|# enforcement cases}{total}{dated}."
  zh: "该企业涉及执行案件{count}件（同一案号只计一次），涉执金额{total}{dated}。"
enforcement_total.question:
  en: "How much is still owed in each enforcement case, and from what funds will it be paid? Provide settlement agreements or closing notices."
  zh: "各执行案件目前尚欠金额多少，拟以何种资金清偿？请提供和解协议或结案证明。"

dishonest_debtors.title: {en: Dishonest-debtor listing, zh: 失信被执行记录}
dishonest_debtors.text:
  en: "Courts list the company as a dishonest debtor in {count:# case|# cases}{total}{dated}."
  zh: "该企业被法院列为失信被执行人，共{count}件，涉案金额{total}{dated}。"
dishonest_debtors.question:
  en: "Why were the judgments behind the dishonest-debtor listing not honoured, and when will the listing be removed?"
  zh: "未履行生效法律文书的原因是什么？预计何时移出失信被执行人名单？"

terminated_enforcements.title: {en: Enforcement ended without recovery, zh: 终本案件}
terminated_enforcements.text:
  en: "Courts found no assets to seize in {count:# enforcement case|# enforcement cases}, leaving unpaid debt{total}{dated}."
  zh: "有{count}件执行案件因无可供执行财产被终结本次执行，未履行金额{total}{dated}。"
terminated_enforcements.question:
  en: "The courts found no assets to seize, so which unencumbered assets and income would repay a new loan?"
  zh: "法院未查到可供执行财产，企业还有哪些未受限资产和收入可作为还款来源？"

bankruptcy_cases.title: {en: Bankruptcy proceedings, zh: 破产案件}
bankruptcy_cases.text:
  en: "The company is named in {count:# bankruptcy or reorganisation case|# bankruptcy or reorganisation cases}{dated}."
  zh: "该企业涉及破产或重整案件{count}件{dated}。"
bankruptcy_cases.question:
  en: "Has the court accepted the bankruptcy petition, and has an administrator been appointed?"
  zh: "法院是否已裁定受理破产申请？是否已指定管理人？"

liquidations.title: {en: Liquidation filing, zh: 清算备案}
liquidations.text:
  en: "A liquidation committee has been filed for the company{dated}."
  zh: "该企业已办理清算组备案{dated}。"
liquidations.question:
  en: "How far has the liquidation gone, and who may sign for the company?"
  zh: "清算进展如何？目前由谁代表企业对外签约？"

debt_defaults.title: {en: Bond or bill default, zh: 债券或票据违约}
debt_defaults.text:
  en: "The company is in default on {count:# bond or bill|# bonds or bills}, with overdue principal{total}{dated}."
  zh: "该企业有{count}笔债券或票据违约，逾期本金{total}{dated}。"
debt_defaults.question:
  en: "Has the default triggered cross-default clauses, and what has been agreed with the holders?"
  zh: "违约是否触发交叉违约条款？与持有人达成了何种兑付安排？"

consumption_restrictions.title: {en: High-consumption restriction, zh: 限制高消费}
consumption_restrictions.text:
  en: "Courts have issued {count:# order|# orders} restricting spending by the company or its principals{dated}."
  zh: "该企业或其相关人员被法院限制高消费，共{count}条{dated}。"

serious_violations.title: {en: Serious-violation listing, zh: 严重违法失信记录}
serious_violations.text:
  en: "The company is listed for serious violations (\"{title}\"){dated}."
  zh: "该企业被列入严重违法失信名单，原因为“{title}”{dated}。"
serious_violations.question:
  en: "What has been done to remedy the serious violation, and has credit repair been applied for?"
  zh: "严重违法事项是否已整改？是否已申请信用修复？"

cancellation_filings.title: {en: Cancellation filing, zh: 注销备案}
cancellation_filings.text:
  en: "The company has filed to cancel its registration{dated}."
  zh: "该企业已办理注销备案{dated}。"
cancellation_filings.question:
  en: "Does the company still intend to deregister? If not, provide proof that the filing was withdrawn."
  zh: "企业是否仍计划注销？如已终止，请提供撤销备案的证明。"

simplified_cancellations.title: {en: Simplified cancellation notice, zh: 简易注销公告}
simplified_cancellations.text:
  en: "The company has announced a simplified cancellation of its registration{dated}."
  zh: "该企业已发布简易注销公告{dated}。"
simplified_cancellations.question:
  en: "Why was a simplified cancellation announced, and has it been withdrawn?"
  zh: "为何申请简易注销？公告是否已撤销？"

abnormal_operations.title: {en: Abnormal-operation listing, zh: 经营异常}
abnormal_operations.text:
  en: "The company has {count:# current entry|# current entries} on the abnormal-operations list{dated} (\"{title}\")."
  zh: "该企业有{count}条经营异常记录尚未移出{dated}，列入原因为“{title}”。"
abnormal_operations.question:
  en: "Has the cause of the abnormal-operation listing been corrected, and when will it be removed?"
  zh: "经营异常事项是否已整改？预计何时移出名录？"

judicial_auctions.title: {en: Assets at judicial auction, zh: 资产被司法拍卖}
judicial_auctions.text:
  en: "Courts have published {count:# auction|# auctions} of assets linked to the company{dated}."
  zh: "该企业涉及司法拍卖{count}项{dated}。"
judicial_auctions.question:
  en: "Are the auctioned assets needed for operations, or offered as collateral?"
  zh: "被拍卖资产是否为经营所必需，或属于拟提供的抵押物？"

exit_restrictions.title: {en: Exit restriction, zh: 限制出境}
exit_restrictions.text:
  en: "Courts have issued {count:# order|# orders} barring persons linked to the company from leaving China{dated}."
  zh: "该企业相关人员被限制出境，共{count}条{dated}。"

tax_violations.title: {en: Major tax violation, zh: 重大税收违法}
tax_violations.text:
  en: "Tax authorities have published {count:# major violation|# major violations} by the company{dated} (\"{title}\")."
  zh: "该企业被公布重大税收违法案件{count}件{dated}，案件性质为“{title}”。"
tax_violations.question:
  en: "Have the back tax and fines been paid, and does the violation affect the revenue in the accounts?"
  zh: "税款及罚款是否已缴清？违法事项是否影响报表收入的真实性？"

abnormal_taxpayers.title: {en: Abnormal taxpayer status, zh: 税务非正常户}
abnormal_taxpayers.text:
  en: "The tax authority classes the company as an abnormal taxpayer{dated}."
  zh: "该企业被税务机关认定为非正常户{dated}。"
abnormal_taxpayers.question:
  en: "Can the company still file returns and issue invoices?"
  zh: "企业目前能否正常申报纳税、开具发票？"

disciplinary_listings.title: {en: Disciplinary listing, zh: 联合惩戒记录}
disciplinary_listings.text:
  en: "The company has {count:# entry|# entries} on official disciplinary lists{dated} (\"{title}\")."
  zh: "该企业有{count}条惩戒名单记录{dated}，名单类型为“{title}”。"
disciplinary_listings.question:
  en: "Does the disciplinary listing bar the company from tenders or licences?"
  zh: "列入惩戒名单是否影响招投标或资质许可？"

tax_arrears.title: {en: Tax arrears, zh: 欠税}
tax_arrears.text:
  en: "The latest notice for each tax shows arrears{total}{dated}."
  zh: "按各税种最新一期欠税公告，欠税余额{total}{dated}。"
tax_arrears.question:
  en: "Have the tax arrears been paid? Provide a tax clearance certificate."
  zh: "欠税是否已补缴？请提供完税证明或无欠税证明。"

insurance_arrears.title: {en: Social-insurance arrears, zh: 欠缴社保}
insurance_arrears.text:
  en: "The latest published social-insurance balances, for {year}, show arrears{total}."
  zh: "最近一期公示金额的（{year}年度）社保信息显示累计欠缴，金额{total}。"
insurance_arrears.question:
  en: "Have the social-insurance arrears been paid, and are wages up to date?"
  zh: "欠缴的社保费是否已补缴？是否存在拖欠工资？"

poor_tax_rating.title: {en: Poor tax rating, zh: 纳税信用偏低}
poor_tax_rating.text:
  en: "The latest tax credit rating on record, for {year}, is {grade} on a scale from A to D."
  zh: "最近一期（{year}年度）纳税信用级别为{grade}级。"
poor_tax_rating.question:
  en: "Why is the tax credit rating {grade}? Provide VAT returns for the last 12 months."
  zh: "纳税信用被评为{grade}级的原因是什么？请提供近12个月增值税申报表。"

top_tax_rating.title: {en: Top tax rating, zh: 纳税信用A级}
top_tax_rating.text:
  en: "The tax credit rating for {year} is A, the highest."
  zh: "{year}年度纳税信用级别为A级。"

penalties.title: {en: Administrative penalties, zh: 行政处罚}
penalties.text:
  en: "The company has {count:# published penalty|# published penalties}{fines}{dated}."
  zh: "该企业有公示期内的行政处罚{count}项{fines}{dated}。"
penalties.fines: {en: ", with {count:a fine|fines}{total}", zh: "，罚款{total}"}
penalties.question:
  en: "Have any fines been paid and the violations corrected? Provide receipts and proof of correction."
  zh: "如有罚款是否已缴纳？违法事项是否已整改？请提供缴款凭证及整改验收材料。"
