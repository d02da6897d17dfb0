revoked.title: {en: Revoked business licence, zh: 营业执照被吊销}
revoked.text:
  en: "As of {as_of} the business licence is revoked, so the company may not trade."
  zh: "截至{as_of}，营业执照已被吊销，不得从事经营活动。"
revoked.question:
  en: "Why was the licence revoked, and which entity now carries on the business?"
  zh: "营业执照因何被吊销？相关业务现由哪一主体经营？"

cancelled.title: {en: Cancelled registration, zh: 登记已注销}
cancelled.text:
  en: "As of {as_of} the registration is cancelled, so the company can no longer enter into contracts."
  zh: "截至{as_of}，登记已注销或撤销，不具备签约及借款主体资格。"
cancelled.question:
  en: "Which entity is actually applying, and who assumed the cancelled company's debts?"
  zh: "实际申请主体是谁？原企业的债务由谁承继？"

in_liquidation.title: {en: Liquidation in progress, zh: 处于清算状态}
in_liquidation.text:
  en: "As of {as_of} the company is registered as in liquidation."
  zh: "截至{as_of}，登记状态为清算中。"
in_liquidation.question:
  en: "Why is the company being liquidated, and will its assets cover its debts?"
  zh: "清算的原因是什么？资产是否足以清偿债务？"

irregular_status.title: {en: Irregular registration status, zh: 登记状态异常}
irregular_status.text:
  en: "As of {as_of} the registration status is \"{status}\", which does not confirm normal trading."
  zh: "截至{as_of}，登记状态为“{status}”，无法确认其正常经营。"
irregular_status.question:
  en: "Is the company trading normally? Provide the current business licence."
  zh: "企业目前是否正常经营？请提供最新营业执照。"

unknown_status.title: {en: Unknown registration status, zh: 登记状态不明}
unknown_status.text:
  en: "The sources give no registration status, so the company may no longer exist."
  zh: "数据来源未提供登记状态，无法确认该企业是否存续。"
unknown_status.question:
  en: "Is the company still registered? Provide the current business licence."
  zh: "企业目前是否存续？请提供最新营业执照。"

short_history.title: {en: Short trading history, zh: 成立时间较短}
short_history.text:
  en: "The company was founded on {day}, less than a year ago, so the absence of records says little."
  zh: "该企业成立于{day}，不足一年，公开记录的参考价值有限。"
short_history.question:
  en: "What experience do the founders have, and which contracts has the company signed?"
  zh: "主要股东有何从业经历？目前已签订哪些经营合同？"

low_paid_in_capital.title: {en: Low paid-in capital, zh: 实缴资本偏低}
low_paid_in_capital.text:
  en: "Paid-in capital is {paid}, or {percentage} of the registered {capital}."
  zh: "注册资本{capital}，实缴{paid}，实缴比例仅为{percentage}。"
low_paid_in_capital.question:
  en: "When is the rest of the capital due, and can the shareholders pay it? Provide the articles and proof of payment."
  zh: "剩余出资何时到期？股东是否具备出资能力？请提供公司章程及出资凭证。"

fully_paid_capital.title: {en: Capital fully paid in, zh: 注册资本已实缴}
fully_paid_capital.text:
  en: "The registered capital of {capital} is published as fully paid in."
  zh: "公示信息显示，注册资本{capital}已全部实缴。"

missing_annual_reports.title: {en: Missing annual report, zh: 年报缺失}
missing_annual_reports.text:
  en: "As of {day} no annual report was found for {years}, although the deadline of 30 June has passed."
  zh: "截至{day}，未查到{years}年度的年报，已超过次年6月30日的报送期限。"
missing_annual_reports.question:
  en: "Was the annual report for {years} filed? If not, why?"
  zh: "{years}年度的年报是否已报送？如未报送，原因是什么？"

expired_qualifications.title: {en: Expired qualification, zh: 资质许可已到期}
expired_qualifications.text:
  en: "{count:One qualification or licence|# qualifications or licences} expired in the last 12 months with no renewal on record{count::|, starting with} {name} on {day}."
  zh: "近12个月有{count}项资质或许可到期且未查到续期记录，其中“{name}”于{day}到期。"
expired_qualifications.question:
  en: "Has {name} been renewed, and can the business continue without it?"
  zh: "“{name}”是否已续期？到期是否影响正常经营？"

expiring_qualifications.title: {en: Expiring qualification, zh: 资质许可即将到期}
expiring_qualifications.text:
  en: "{count:One qualification or licence expires|# qualifications or licences expire} within 90 days{count::|, starting with} {name} on {day}."
  zh: "有{count}项资质或许可将在90天内到期，其中“{name}”于{day}到期。"
expiring_qualifications.question:
  en: "Has the renewal of {name} been applied for?"
  zh: "“{name}”是否已申请续期？"

coverage_gaps.title: {en: Checks missing or out of date, zh: 部分信息未核查}
coverage_gaps.text:
  en: "There is no recent check of {labels}, so the actual risk may be higher."
  zh: "{labels}未核查或数据已过期，实际风险可能更高。"
coverage_gaps.question:
  en: "Does the company have any records of {labels}? Provide current official search results."
  zh: "企业是否存在{labels}记录？请提供官方渠道的最新查询结果。"

clean_record.title: {en: No enforcement or adverse listing, zh: 无执行及失信记录}
clean_record.text:
  en: "As of {day} the company has no current dishonest-debtor listing, enforcement case, abnormal-operation listing or serious violation."
  zh: "截至{day}，未查到现存的失信被执行人、被执行人、经营异常及严重违法记录。"

partly_clean_record.title: {en: Checks without records, zh: 部分核查项无记录}
partly_clean_record.text:
  en: "As of {day} no current records were found under {labels}."
  zh: "截至{day}，未查到现存的{labels}记录。"
