# Vendors', courts' and government lists' headers, by dimension. See ../header_aliases.yaml.

change_history:
  change_item: [变更项目]
  value_before: [变更前内容]
  value_after: [变更后内容]
  changed_on: [变更时间]

equity_changes:
  shareholder: [股东名称]
  ratio_before: [变更前持股比例, 变更前比例]
  ratio_after: [变更后持股比例, 变更后比例]
  changed_on: [变更日期]

former_names:
  former_name: [历史名称, 原名称, 企业曾用名]
  valid_from: [开始日期]
  valid_to: [结束日期, 更名日期]

former_legal_representatives:
  representative: [历史法定代表人, 原法定代表人, 历任法定代表人]

former_shareholders:
  shareholder: [历史股东, 历史股东名称, 原股东]
  share_ratio: [退出时持股比例]
  joined_on: [入股日期, 参股时间]
  exited_on: [退股日期, 退出时间]

former_officers:
  officer: [历史主要人员, 历史高管]
