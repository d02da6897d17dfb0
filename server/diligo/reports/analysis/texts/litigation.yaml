defendant_cases.title: {en: Lawsuits as defendant, zh: 被诉案件}
defendant_cases.text:
  en: "In the last 3 years the company was the defendant in {count:# case|# cases}{cause}, with {count:a claim|claims}{total}, whatever the outcome.{undated}"
  zh: "近3年作为被告的案件{count}件{cause}，涉诉金额{total}，未区分胜败诉。{undated}"
defendant_cases.question:
  en: "Which of the cases against the company did it lose, and have those judgments been paid?"
  zh: "被诉案件中哪些已败诉？判决义务是否已履行完毕？"

lending_disputes.title: {en: Lawsuits over borrowing, zh: 融资类被诉案件}
lending_disputes.text:
  en: "{count:One case against the company in the last 3 years concerns|# cases against the company in the last 3 years concern} loans, bills or guarantees, with {count:a claim|claims}{total}{dated}.{undated}"
  zh: "近3年被诉案件中有{count}件涉及借款、票据或担保等融资纠纷，涉诉金额{total}{dated}。{undated}"
lending_disputes.question:
  en: "Is any borrowing overdue? Provide a current credit report and a list of all debts, private loans included."
  zh: "目前是否存在逾期融资？请提供最新企业征信报告及全部融资明细（含民间借贷）。"

rising_litigation.title: {en: Rising litigation, zh: 被诉案件增多}
rising_litigation.text:
  en: "The company was the defendant in {count} cases judged in the last 12 months, against {prior_count} on record in the 12 months before."
  zh: "近12个月作为被告的裁判案件{count}件，此前12个月为{prior_count}件，呈上升趋势。"
rising_litigation.question:
  en: "Why have lawsuits increased in the last year, and are payments to suppliers in arrears?"
  zh: "近一年被诉案件增多的原因是什么？是否存在拖欠上游款项的情况？"

pending_cases.title: {en: Lawsuits without a judgment, zh: 未见裁判结果的被诉案件}
pending_cases.text:
  en: "{count:One case against the company was|# cases against the company were} filed or listed for hearing in the last 12 months and {count:has|have} no published judgment{dated}."
  zh: "近12个月有{count}件被诉案件已立案或排期开庭，尚未查到裁判文书{dated}。"
pending_cases.question:
  en: "How much is claimed in the open cases, and have any accounts or assets been frozen?"
  zh: "未决案件的诉请金额是多少？是否有账户或资产被保全？"

new_cases.title: {en: New lawsuits, zh: 新增被诉案件}
new_cases.text:
  en: "{count:One case against the company was|# cases against the company were} filed or listed for hearing in the last 12 months{dated}."
  zh: "近12个月有{count}件被诉案件立案或排期开庭{dated}。"
new_cases.question:
  en: "How much is claimed in the new cases, and how have they ended?"
  zh: "新增被诉案件的诉请金额及审理结果如何？"

unknown_role_cases.title: {en: Lawsuits with an unclear role, zh: 诉讼地位不明的案件}
unknown_role_cases.text:
  en: "The records do not show the company's side in {count:# case|# cases} of the last 3 years, so the totals leave {count:it|them} out.{undated}"
  zh: "近3年有{count}件案件无法判断该企业的诉讼地位，未计入涉诉金额。{undated}"
unknown_role_cases.question:
  en: "Was the company the plaintiff or the defendant in the cases where its role is not published?"
  zh: "诉讼地位不明的案件中，企业是原告还是被告？"

plaintiff_cases.title: {en: Lawsuits as plaintiff, zh: 主动起诉案件}
plaintiff_cases.text:
  en: "In the last 3 years the company brought {count:# case|# cases}{cause}, with {count:a claim|claims}{total}, which {count:is|are} not counted as its debt.{undated}"
  zh: "近3年作为原告的案件{count}件{cause}，涉诉金额{total}，不计为该企业的债务风险。{undated}"
plaintiff_cases.question:
  en: "How much of what the company sued for has been collected, and how much is provided for as bad debt?"
  zh: "起诉款项已收回多少？是否已计提坏账准备？"
