# Wordings that classify a party. Chinese ones are compared with the normalized name or type.

# The whole of a source's shareholder or representative type.
person_types: [自然人, 自然人股东, 自然人投资者, 自然人合伙人, 境内自然人, 境外自然人, 外籍自然人,
  外国自然人, 中国公民, 境内中国公民, 外国公民, 个人, person, individual, naturalperson]
government_types: [机关法人, 机关, 国家, 国家机关, 政府, 政府机构, government]
# Part of a type.
organization_type_words: [法人股东, 企业法人, 事业法人, 社团法人, 国有法人, 企业, 公司, 非自然人, 基金,
  机构, 组织, company]

# Part of a name. These accounts hold shares for others, or shares that have no vote.
nominee_words: [香港中央结算, 证券登记结算, 代理人, hkscc, nominee, acclient, accountclient,
  clientaccount, securitiesdepository, 担保证券账户, 担保账户, 担保及信托财产专户, 专用证券账户,
  专用账户, 回购专户, 未确认持有人]

# The end of a name, without a trailing parenthesis.
government_suffixes: [政府, 国务院, 国资委, 国资办, 国资局, 监督管理委员会, 资产管理委员会, 区管理委员会,
  园管理委员会, 管委会, 改革委员会, 信息化委员会, 健康委员会, 管理局, 财政部, 教育部, 水利部, 运输部,
  信息化部, 财政厅, 运输厅, 交通厅, 教育厅, 水利厅, 商务厅, 财政局, 金融局, 运输局, 交通局, 教育局,
  水利局, 水务局, 商务局, 建设局, 改革局, 信息化局, 粮食局, 审计局, 运营局, 管理办公室, 政府办公室,
  委员会办公室, 街道办事处, 财政所, 保障局, 支援办公室, 中国科学院]
# Part of a name that is not a government body's, whatever its end.
non_government_words: [公司, 工会, 村民, 居民, 集体, 持股, 基金]

# Part of a name that is not a person's.
organization_words: [公司, 集团, 企业, 合伙, 基金, 银行, 证券, 保险, 人寿, 信托, 投资, 控股, 资本, 资产,
  实业, 科技, 股份, 股东, 公众, 流通, 法人, 国有, 国家, 集体, 职工, 员工, 工会, 协会, 大学, 学院, 医院,
  研究, 中心, 会社, 合作社, 联社, 委员会, 村委, 计划, 组合, 账户, 其他, 其它, 未知, 不详, 未公开, 自然人,
  个人, 地产, 置业, 电器, 电子, 电力, 化工, 钢铁, 汽车, 医药, 药业, 能源, 建设, 贸易, 国际, 传媒, 食品,
  体育, 创投, 资管, 厂, 店, 局]
latin_organization_words: [ab, ag, asset, assets, authority, bank, bhd, bv, capital, co, company,
  corp, corporation, enterprise, enterprises, foundation, fund, funds, global, gmbh, group, holding,
  holdings, inc, industrial, industries, insurance, international, investment, investments, limited,
  llc, llp, lp, ltd, management, nv, partners, plc, pte, pty, sa, sarl, securities, spa, technology,
  trading, trust, ventures]

# A name of four characters, or in Latin letters, is a person's only with one of these.
surnames: 王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗高郑梁谢宋唐许韩邓冯曹彭曾肖田董潘袁蔡蒋余于杜叶程魏苏吕丁任卢姚沈钟姜崔谭陆范汪廖石金韦贾夏付方邹熊白孟秦邱侯江尹薛闫段雷龙黎史陶贺毛郝顾龚邵万覃武钱戴严莫孔向常汤傅施洪赖庄鲍柳颜易屈仇姬惠康牛樊葛邢乔伍庞倪聂章鲁岳翟殷詹申耿关兰焦俞左甘祝尚符舒阮柯纪梅童凌毕单季裴霍涂苗谷盛曲翁冉骆蓝
compound_surnames: [欧阳, 司马, 上官, 诸葛, 司徒, 皇甫, 夏侯, 令狐, 慕容, 尉迟, 长孙, 宇文, 公孙, 端木,
  申屠, 南宫, 轩辕, 淳于, 澹台, 呼延, 闻人, 濮阳]
