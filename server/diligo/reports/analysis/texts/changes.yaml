representative_change.title: {en: Change of legal representative, zh: 法定代表人变更}
representative_change.text:
  en: "The legal representative changed {count:once|# times} in the last 12 months, {count:on|most recently on} {day}, from {before} to {after}."
  zh: "近12个月法定代表人变更{count}次，最近于{day}由{before}变更为{after}。"
representative_change.question:
  en: "Why did the legal representative change, and does the new one actually run the company?"
  zh: "法定代表人变更的原因是什么？现任法定代表人是否实际参与经营？"

representative_exit.title: {en: Change of legal representative, zh: 法定代表人变更}
representative_exit.text:
  en: "Records of the last 12 months show that {name} is no longer the legal representative."
  zh: "近12个月的记录显示，{name}已不再担任法定代表人。"
representative_exit.question:
  en: "Why did {name} step down, and does the successor actually run the company?"
  zh: "{name}卸任的原因是什么？继任者是否实际参与经营？"

majority_change.title: {en: Change of majority shareholder, zh: 控股股东变更}
majority_change.text:
  en: "On {day} the stake of {name} went from {before} to {after}, which changed the majority holding."
  zh: "{day}，{name}的持股比例由{before}变为{after}，控股地位发生变化。"
majority_change.question:
  en: "Why did the majority stake change hands, was the price paid, and is it held for someone else?"
  zh: "控股权变动的原因是什么？对价是否已支付？是否存在股权代持？"

controller_change.title: {en: Change of controller, zh: 控制人变更}
controller_change.text:
  en: "On {day} the controller on record changed from {before} to {after}."
  zh: "{day}，实际控制人或控股股东由{before}变更为{after}。"
controller_change.question:
  en: "Why did control change, and will the new controller guarantee the loan?"
  zh: "控制权变更的原因是什么？新控制人是否愿意提供保证担保？"

shareholder_change.title: {en: Change of shareholders, zh: 股东变更}
shareholder_change.text:
  en: "The shareholder registration changed {count:once|# times} in the last 12 months{dated}."
  zh: "近12个月办理股东或股权变更登记{count}次{dated}。"
shareholder_change.question:
  en: "Did the change of shareholders affect who controls the company?"
  zh: "股东变更是否影响实际控制权？"

address_change.title: {en: Change of address, zh: 住所变更}
address_change.text:
  en: "The registered address changed {count:once|# times} in the last 12 months, {count:on|most recently on} {day}, to {after}."
  zh: "近12个月住所变更{count}次，最近于{day}变更为{after}。"
address_change.question:
  en: "Does the company operate at its new address? Provide the lease or title."
  zh: "企业是否在新住所实际经营？请提供租赁合同或产权证明。"

capital_reduction.title: {en: Capital reduction, zh: 注册资本减少}
capital_reduction.text:
  en: "On {day} the registered capital was reduced from {before} to {after}."
  zh: "{day}，注册资本由{before}减至{after}。"
capital_reduction.question:
  en: "Why was the capital reduced, were creditors notified, and was any money returned to shareholders?"
  zh: "减资的原因是什么？是否已依法通知债权人？是否向股东返还出资？"

capital_change.title: {en: Capital change to verify, zh: 注册资本变更待核实}
capital_change.text:
  en: "On {day} the registered capital changed from {before} to {after}, in units that are missing or differ."
  zh: "{day}，注册资本由{before}变更为{after}，因单位缺失或币种不同，需核实是否减资。"
capital_change.question:
  en: "Was the change of registered capital a reduction?"
  zh: "本次注册资本变更是否属于减资？"

capital_reduction_notice.title: {en: Announced capital reduction, zh: 减资公告}
capital_reduction_notice.text:
  en: "The company has announced a reduction of its registered capital from {before} to {after}{dated}."
  zh: "该企业公告将注册资本由{before}减至{after}{dated}。"
capital_reduction_notice.question:
  en: "Has the announced capital reduction taken effect, and have creditors demanded repayment or security?"
  zh: "公告的减资是否已完成？是否有债权人要求提前清偿或提供担保？"
