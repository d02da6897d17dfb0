# A placeholder names a field of the dimension. A clause in [brackets] is left out when one of its
# values is unknown. The most specific key wins: <dimension>.<event>.<role>, <dimension>.<event>,
# then <event>.

added: {en: "New record: {subject}", zh: "新增{label}：{subject}"}
added.respondent: {en: "Named as a defendant or respondent[ in a {amount} claim]: [{cause}, ]{subject}", zh: "作为被告或被申请人新增{label}：[{cause}，]{subject}[，涉案金额{amount}]"}
added.claimant: {en: "Named as the claimant[ in a {amount} claim]: [{cause}, ]{subject}", zh: "作为原告或申请人新增{label}：[{cause}，]{subject}[，涉案金额{amount}]"}
added.third_party: {en: "Named as a third party: [{cause}, ]{subject}", zh: "作为第三人新增{label}：[{cause}，]{subject}"}
changed: {en: "{subject} · {differences}", zh: "{subject}：{differences}"}
resolved: {en: "Resolved: {subject}[, {amount}]", zh: "{label}已了结：{subject}[，金额{amount}]"}
unpublished: {en: "No longer published: {subject}[, {amount}]. The source does not say that it was resolved", zh: "{label}不再公示：{subject}[，金额{amount}]。数据源未说明是否已了结"}
replaced: {en: "No longer listed: {subject}", zh: "{subject}不再列入{label}"}
left_top_ten: {en: "{subject} left the top ten shareholders", zh: "{subject}退出十大股东名单"}

difference: {en: "{label}: {before} → {after}", zh: "{label}由{before}变更为{after}"}
difference.filled: {en: "{label} now published: {after}", zh: "新公示{label}：{after}"}
differences.more: {en: "{count} more", zh: "另有{count}项变更"}
separator: {en: "; ", zh: ；}
field.name: {en: Name, zh: 企业名称}
field.legal_rep: {en: Legal representative, zh: 法定代表人}
field.founded_on: {en: Founding date, zh: 成立日期}

push: {en: "{company}: {text}[ ({note})]", zh: "{company}：{text}[（{note}）]"}
push.multiple: {en: "{company}, {count} changes: {text}[ ({note})]", zh: "{company}有{count}条新动态：{text}[（{note}）]"}
push.historical: {en: "newly collected historical record, dated {date}", zh: "新收录的历史记录，发生于{date}"}

actual_controllers.changed: {en: "Shareholder records now show {after} as the actual controller[, instead of {before}]", zh: "根据股东信息，实际控制人现为{after}[，原为{before}]"}
actual_controllers.undetermined: {en: "The actual controller can no longer be determined; it was {before}", zh: "实际控制人现已无法确定，原为{before}"}
controller.suspected: {en: "{name} (suspected)", zh: "{name}（疑似）"}
controller.incomplete: {en: "{name} (chain incomplete)", zh: "{name}（股权链未穿透）"}
controller.undetermined: {en: Not determined, zh: 未能确定}
controller.label: {en: Actual controller, zh: 实际控制人}

business_registration.changed: {en: "{differences}", zh: "{differences}"}
legal_representative.added: {en: "{subject} is listed as the legal representative", zh: "{subject}登记为法定代表人"}
officers.added: {en: "{subject} is listed as an officer[: {position}]", zh: "新增主要人员{subject}[，任{position}]"}
officers.replaced: {en: "{subject} is no longer listed as an officer[: {position}]", zh: "{subject}不再列为主要人员[，原任{position}]"}
branches.added: {en: "New branch: {subject}", zh: "新增分支机构：{subject}"}
annual_reports.added: {en: "Published its {subject} annual report", zh: "公示{subject}年度报告"}
financial_summaries.added: {en: "Financial figures for the period to {subject}[, revenue {revenue}][, net profit {net_profit}]", zh: "披露截至{subject}的财务数据[，营业收入{revenue}][，净利润{net_profit}]"}
shareholders.added: {en: "{subject} is listed as a new shareholder[, with {share_ratio}]", zh: "新增股东{subject}[，持股{share_ratio}]"}
shareholders.replaced: {en: "{subject} is no longer a shareholder[; it held {share_ratio}]", zh: "股东{subject}退出[，原持股{share_ratio}]"}
top_shareholders.added: {en: "{subject} is among the top ten shareholders[, with {share_ratio}]", zh: "{subject}列入十大股东[，持股{share_ratio}]"}
change_history.added: {en: "Registered change, {subject}[: {value_before} → {value_after}]", zh: "新增变更登记：{subject}[，由{value_before}变更为{value_after}]"}
equity_changes.added: {en: "The stake of {subject} changed[: {ratio_before} → {ratio_after}]", zh: "{subject}持股变更[：由{ratio_before}变更为{ratio_after}]"}
former_names.added: {en: "Former name recorded: {subject}", zh: "新增曾用名：{subject}"}

dishonest_debtors.added: {en: "Listed as a dishonest debtor[ in a {amount} case], {subject}", zh: "被列为失信被执行人[，涉案金额{amount}]，案号{subject}"}
dishonest_debtors.resolved: {en: "Dishonest-debtor listing resolved, {subject}", zh: "失信记录已了结，案号{subject}"}
enforcements.added: {en: "Subject to enforcement[ of {amount}], {subject}", zh: "被列为被执行人[，执行标的{amount}]，案号{subject}"}
enforcements.resolved: {en: "Enforcement[ of {amount}] closed, {subject}[: {status}]", zh: "执行案件已结案[，执行标的{amount}]，案号{subject}[（{status}）]"}
abnormal_operations.added: {en: "Put on the abnormal-operation list[: {listing_reason}]", zh: "被列入经营异常名录[：{listing_reason}]"}
abnormal_operations.resolved: {en: "Taken off the abnormal-operation list[ for {listing_reason}]", zh: "移出经营异常名录[，原列入原因：{listing_reason}]"}
administrative_penalties.added: {en: "Administrative penalty[ of {amount}][: {violation}]", zh: "受到行政处罚[，处罚金额{amount}][：{violation}]"}
environmental_penalties.added: {en: "Environmental penalty[ of {amount}][: {violation}]", zh: "受到环保处罚[，处罚金额{amount}][：{violation}]"}
serious_violations.added: {en: "Put on the serious-violation list[: {listing_reason}]", zh: "被列入严重违法失信名单[：{listing_reason}]"}
serious_violations.resolved: {en: "Taken off the serious-violation list[ for {listing_reason}]", zh: "移出严重违法失信名单[，原列入原因：{listing_reason}]"}
litigation.added: {en: "New lawsuit record[ over {amount}]: [{cause}, ]{subject}", zh: "新增法律诉讼：[{cause}，]{subject}[，涉案金额{amount}]"}
consumption_restrictions.added: {en: "Spending restricted[ for {restricted_person}][ in a {amount} case], {subject}", zh: "[{restricted_person}]被限制高消费[，涉案金额{amount}]，案号{subject}"}
exit_restrictions.added: {en: "Exit ban[ on {restricted_person}][ in a {amount} case], {subject}", zh: "[{restricted_person}]被限制出境[，涉案金额{amount}]，案号{subject}"}
terminated_enforcements.added: {en: "Enforcement suspended for lack of assets[, {unpaid_amount} unpaid], {subject}", zh: "终结本次执行[，未履行金额{unpaid_amount}]，案号{subject}"}
equity_freezes.added: {en: "Equity[ of {amount}] frozen[, held by {holder}][ in {target_company}]", zh: "[{holder}持有的][{target_company}]股权被冻结[，数额{amount}]"}
equity_freezes.resolved: {en: "Equity freeze[ of {amount}] ended, {subject}", zh: "股权冻结已解除或失效[，数额{amount}]，{subject}"}
judicial_auctions.added: {en: "Judicial auction[ starting at {starting_price}]: {subject}", zh: "新增司法拍卖：{subject}[，起拍价{starting_price}]"}
bankruptcy_cases.added: {en: "Bankruptcy case[ about {respondent}][, filed by {applicant}], {subject}", zh: "新增破产案件[，被申请人{respondent}][，申请人{applicant}]，案号{subject}"}
liquidations.added: {en: "Liquidation filing[: {reason}]", zh: "新增清算备案[：{reason}]"}
cancellation_filings.added: {en: "Filed to cancel its registration[: {reason}]", zh: "新增注销备案[：{reason}]"}
simplified_cancellations.added: {en: "Announced a simplified cancellation", zh: 发布简易注销公告}
capital_reduction_notices.added: {en: "Announced a capital reduction[ from {capital_before}][ to {capital_after}]", zh: "发布减资公告[，减资前{capital_before}][，减资后{capital_after}]"}
tax_arrears.added: {en: "Tax arrears[ of {arrears_balance}] announced[: {tax_type}]", zh: "被公告欠税[：{tax_type}][，欠税余额{arrears_balance}]"}
tax_violations.added: {en: "Tax violation published[: {case_type}]", zh: "被公布税收违法案件[：{case_type}]"}
abnormal_taxpayers.added: {en: "Classified as an abnormal taxpayer[: {listing_reason}]", zh: "被认定为税务非正常户[：{listing_reason}]"}
equity_pledges.added: {en: "Equity[ of {amount}] pledged[ by {pledgor}][ to {pledgee}]", zh: "新增股权出质[，数额{amount}][，出质人{pledgor}][，质权人{pledgee}]"}
equity_pledges.resolved: {en: "Equity pledge[ of {amount}] ended, {subject}", zh: "股权出质已注销或失效[，数额{amount}]，{subject}"}
stock_pledges.added: {en: "Shares[ worth {market_value}] pledged[ by {pledgor}][ to {pledgee}]", zh: "新增股票质押[，市值{market_value}][，出质人{pledgor}][，质权人{pledgee}]"}
chattel_mortgages.added: {en: "Chattel mortgage[ of {amount}] registered[ in favor of {mortgagee}]", zh: "新增动产抵押[，金额{amount}][，抵押权人{mortgagee}]"}
land_mortgages.added: {en: "Land mortgage[ of {amount}] registered: {subject}", zh: "新增土地抵押：{subject}[，金额{amount}]"}
external_guarantees.added: {en: "Guarantee[ of {amount}] announced[ for {guaranteed_party}]", zh: "新增对外担保[，被担保方{guaranteed_party}][，金额{amount}]"}
debt_defaults.added: {en: "Default on {subject}[, {overdue_principal} of principal overdue]", zh: "{subject}发生违约[，逾期本金{overdue_principal}]"}
disciplinary_listings.added: {en: "Put on a disciplinary list: {subject}", zh: "被列入惩戒名单：{subject}"}

tenders_and_bids.added: {en: "Tender notice[ for {amount}]: {subject}", zh: "新增招投标：{subject}[，金额{amount}]"}
financing_history.added: {en: "Financing[ of {amount}] announced: {subject}", zh: "披露融资：{subject}[，金额{amount}]"}
bonds.added: {en: "Bond issue[ of {amount}]: {subject}", zh: "新增债券：{subject}[，金额{amount}]"}
credit_ratings.added: {en: "Rated[ {rating}] by {subject}[, outlook {outlook}]", zh: "{subject}发布主体评级[{rating}][，展望{outlook}]"}
tax_ratings.added: {en: "Tax rating for {subject}[: {rating}]", zh: "{subject}年度纳税信用评级[：{rating}]"}
patents.added: {en: "New patent record: {subject}[ ({status})]", zh: "新增专利：{subject}[（{status}）]"}
trademarks.added: {en: "New trademark record: {subject}[ ({status})]", zh: "新增商标：{subject}[（{status}）]"}
