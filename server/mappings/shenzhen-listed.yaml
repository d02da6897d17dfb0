# Shenzhen-listed companies in three files with pinyin-initial headers, joined on the stock code.

# company_basic_info.csv gives both the company and its listing.
business_registration:
  columns:
    credit_code: xydm
    name: gsmc
    legal_rep: fddbr
    founded_on: clrq
    registered_capital: zczb
    registered_address: zcdz
    business_scope: jyfw
    province: sf
    industry_code: hydm
  units:
    registered_capital: 元

listing_details:
  columns: {credit_code: xydm, stock_code: gpdm, stock_name: gpjc, listing_status: cxzt}
  codes:
    listing_status: {L: 上市}
  constants:
    exchange: 深圳证券交易所

# keydirector_info.csv
officers:
  columns: {stock_code: gpdm, officer: name, position: zwdm}
  codes:
    position:
      dsz: 董事长
      zjl: 总经理
      dshms: 董事会秘书
      gsds: 董事
      dldsxr: 独立董事
      gsjs: 监事
      gsgg: 高级管理人员
  # dldslr mixes past and present independent directors. The present ones are also dldsxr.
  skip_rows:
    zwdm: dldslr

# shareholder_info.csv
top_shareholders:
  columns: {stock_code: gpdm, shareholder: name, share_count: gdcg, share_ratio: gdcgbl}
  units:
    share_ratio: "%"
