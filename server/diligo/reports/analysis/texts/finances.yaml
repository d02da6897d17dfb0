high_leverage.title: {en: High leverage, zh: 资产负债率偏高}
high_leverage.text:
  en: "At {day} the company reported liabilities of {percentage} of its assets of {assets}."
  zh: "据企业披露，截至{day}资产总额{assets}，资产负债率为{percentage}。"
high_leverage.question:
  en: "Which liabilities fall due in the next 12 months, and how will they be met?"
  zh: "未来12个月到期的债务有哪些？偿债资金如何安排？"

net_loss.title: {en: Reported loss, zh: 经营亏损}
net_loss.text:
  en: "The company reported a net loss of {loss} for the period ended {day}."
  zh: "据企业披露，截至{day}的报告期净亏损{loss}。"
net_loss.question:
  en: "What caused the loss, and has it continued? Provide the latest accounts."
  zh: "亏损的原因是什么？目前是否仍在亏损？请提供最近一期财务报表。"

no_assets.title: {en: Liabilities without assets, zh: 资不抵债}
no_assets.text:
  en: "At {day} the company reported liabilities of {debt} and assets of {assets}."
  zh: "据企业披露，截至{day}资产总额{assets}，负债总额{debt}。"
no_assets.question:
  en: "Are the reported assets right, and how will the liabilities be met? Provide the latest accounts."
  zh: "披露的资产总额是否准确？债务如何清偿？请提供最近一期财务报表。"
