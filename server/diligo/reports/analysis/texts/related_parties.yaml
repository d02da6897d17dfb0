branch.title: {en: Branch of another company, zh: 分支机构}
branch.text:
  en: "This is a branch, not a legal person, and its debts fall on its head office, {name}, which is {level}."
  zh: "该企业为分支机构，不具有法人资格，民事责任由总公司{name}承担，总公司风险等级为{level}。"
branch.question:
  en: "Has the head office authorised this transaction in writing?"
  zh: "本笔业务是否已取得总公司的书面授权？"

unknown_head_office.title: {en: Unchecked head office, zh: 总公司未核查}
unknown_head_office.text:
  en: "This is a branch, not a legal person, and its head office{name} could not be checked."
  zh: "该企业为分支机构，不具有法人资格，其总公司{name}的情况未能核查。"
unknown_head_office.question:
  en: "Who is the head office, and has it authorised this transaction in writing?"
  zh: "请提供总公司的营业执照及对本笔业务的书面授权。"

controller_risk.title: {en: Risk at a controlling company, zh: 控股方风险}
controller_risk.text:
  en: "The chain of control above the company includes {parties}."
  zh: "该企业的控制链上存在风险主体：{parties}。"
controller_risk.question:
  en: "Has the company lent to its controlling companies or guaranteed their debts?"
  zh: "控股方是否占用企业资金？企业是否为其提供担保？"

subsidiary_risk.title: {en: Risk at a subsidiary, zh: 子公司风险}
subsidiary_risk.text:
  en: "The company holds a majority of {parties}."
  zh: "该企业控股的子公司存在风险：{parties}。"
subsidiary_risk.question:
  en: "Is the company liable for debts of its subsidiaries through guarantees or unpaid capital?"
  zh: "企业是否因担保或未实缴出资而须对子公司的债务承担责任？"

related_party_risk.title: {en: Risk at related parties, zh: 关联方风险}
related_party_risk.text:
  en: "Red flags stand against related parties: {parties}."
  zh: "以下关联方存在重大风险事项：{parties}。"
related_party_risk.question:
  en: "What loans, guarantees or trade does the company have with the related parties that carry red flags?"
  zh: "企业与存在风险的关联方之间有无资金往来、担保或关联交易？"

inconsistent_stakes.title: {en: Inconsistent shareholdings, zh: 股权数据异常}
inconsistent_stakes.text:
  en: "The published stakes add up to more than 100%, so no controller is inferred from them."
  zh: "公示的持股比例合计超过100%，无法据此推算实际控制人。"
inconsistent_stakes.question:
  en: "Who are the current shareholders? Provide the articles and the register of members."
  zh: "现有股东及持股比例如何？请提供最新公司章程及股东名册。"

untraced_control.title: {en: Controller not traced, zh: 实际控制人未能穿透}
untraced_control.text:
  en: "The published shareholdings do not lead to an ultimate controller."
  zh: "依据公示的股权信息，未能穿透至最终的实际控制人。"
untraced_control.question:
  en: "Who ultimately controls the company? Provide an ownership chart and any voting or nominee agreements."
  zh: "企业的最终实际控制人是谁？请提供股权结构图及一致行动或代持协议。"
