frozen_holdings.title: {en: Frozen holdings in other companies, zh: 对外持股被冻结}
frozen_holdings.text:
  en: "{count:One court order freezes|# court orders freeze} stakes that the company holds, with a par value{total}{dated}."
  zh: "该企业持有的股权被司法冻结{count}笔，冻结数额{total}{dated}。"
frozen_holdings.question:
  en: "Which debts led to the freeze on the company's holdings, and is an auction expected?"
  zh: "所持股权因何债务被冻结？是否面临拍卖？"

frozen_equity.title: {en: Frozen shareholder equity, zh: 股东股权被冻结}
frozen_equity.text:
  en: "{count:One court order freezes|# court orders freeze} shareholders' stakes in the company, with a par value{total}{dated}."
  zh: "股东所持该企业股权被司法冻结{count}笔，冻结数额{total}{dated}。"
frozen_equity.question:
  en: "Why is the shareholders' equity frozen, and would a forced sale change who controls the company?"
  zh: "股东股权因何被冻结？如被强制处置，是否导致控制权变更？"

unattributed_freezes.title: {en: Equity freezes, zh: 股权冻结}
unattributed_freezes.text:
  en: "{count:One court order freezes|# court orders freeze} equity{total} without showing whether the company is the debtor{dated}."
  zh: "涉及股权冻结{count}笔，冻结数额{total}，无法判断该企业是否为被执行人{dated}。"
unattributed_freezes.question:
  en: "Whose equity is frozen, and for which debts?"
  zh: "被冻结的是何方股权？涉及哪些债务？"

pledged_equity.title: {en: Pledged shareholder equity, zh: 股东股权出质}
pledged_equity.text:
  en: "Shareholders have registered {count:# pledge|# pledges} of their stakes in the company, with a par value{total}{dated}."
  zh: "股东已将所持该企业股权出质{count}笔，出质数额{total}{dated}。"
pledged_equity.question:
  en: "Whose debts does the pledged equity secure, and when do they fall due?"
  zh: "股权出质为何方的债务提供担保？债务何时到期？"

pledged_holdings.title: {en: Pledged holdings in other companies, zh: 对外持股已出质}
pledged_holdings.text:
  en: "The company has registered {count:# pledge|# pledges} of its stakes in other companies, with a par value{total}{dated}."
  zh: "该企业已将对外持有的股权出质{count}笔，出质数额{total}{dated}。"
pledged_holdings.question:
  en: "Which debts do the company's pledged holdings secure?"
  zh: "对外持股出质所担保的债务金额及期限如何？"

stock_pledges.title: {en: Pledged listed shares, zh: 股票质押}
stock_pledges.text:
  en: "{count:One pledge of listed shares is|# pledges of listed shares are} outstanding, with a market value{total}{dated}."
  zh: "存续的股票质押{count}笔，质押市值{total}{dated}。"
stock_pledges.question:
  en: "At what share price would the pledged shares be sold?"
  zh: "股票质押的预警线和平仓线是多少？"

chattel_mortgages.title: {en: Mortgaged movable assets, zh: 动产抵押}
chattel_mortgages.text:
  en: "{count:One chattel mortgage secures|# chattel mortgages secure} debt{total}{dated}."
  zh: "已登记动产抵押{count}笔，被担保债权{total}{dated}。"
chattel_mortgages.question:
  en: "Which equipment and stock are mortgaged, and what is the outstanding balance?"
  zh: "哪些设备或存货已抵押？对应债务余额是多少？"

land_mortgages.title: {en: Mortgaged land, zh: 土地抵押}
land_mortgages.text:
  en: "{count:One land mortgage secures|# land mortgages secure} debt{total}{dated}."
  zh: "已登记土地抵押{count}笔，抵押金额{total}{dated}。"
land_mortgages.question:
  en: "Is the land mortgage still in force, and what value is left above it?"
  zh: "土地抵押是否仍然有效？剩余可抵押价值是多少？"

guarantees.title: {en: Guarantees for others, zh: 对外担保}
guarantees.text:
  en: "The company's records show {count:# outstanding guarantee|# outstanding guarantees}{total}, {count:given for|including one for} {party}{dated}."
  zh: "未履行完毕的对外担保{count}笔，担保金额{total}，被担保方包括{party}{dated}。"
guarantees.question:
  en: "Is {party} servicing the guaranteed debt, and does the company hold a counter-guarantee?"
  zh: "被担保方{party}是否正常还本付息？有无反担保措施？"
