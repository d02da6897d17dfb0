# GB/T 4754-2017: each section, followed by its divisions.
A: { zh: 农、林、牧、渔业, en: "Agriculture, forestry, livestock and fishing" }
A01: { zh: 农业, en: "Farming" }
A02: { zh: 林业, en: "Forestry" }
A03: { zh: 畜牧业, en: "Livestock" }
A04: { zh: 渔业, en: "Fishing" }
A05: { zh: 农、林、牧、渔专业及辅助性活动, en: "Agricultural support activities" }
B: { zh: 采矿业, en: "Mining" }
B06: { zh: 煤炭开采和洗选业, en: "Coal mining and washing" }
B07: { zh: 石油和天然气开采业, en: "Oil and gas extraction" }
B08: { zh: 黑色金属矿采选业, en: "Ferrous metal mining" }
B09: { zh: 有色金属矿采选业, en: "Non-ferrous metal mining" }
B10: { zh: 非金属矿采选业, en: "Non-metallic mineral mining" }
B11: { zh: 开采专业及辅助性活动, en: "Mining support activities" }
B12: { zh: 其他采矿业, en: "Other mining" }
C: { zh: 制造业, en: "Manufacturing" }
C13: { zh: 农副食品加工业, en: "Agricultural food processing" }
C14: { zh: 食品制造业, en: "Food manufacturing" }
C15: { zh: 酒、饮料和精制茶制造业, en: "Alcohol, beverages and tea" }
C16: { zh: 烟草制品业, en: "Tobacco products" }
C17: { zh: 纺织业, en: "Textiles" }
C18: { zh: 纺织服装、服饰业, en: "Clothing and accessories" }
C19: { zh: 皮革、毛皮、羽毛及其制品和制鞋业, en: "Leather, fur, feathers and footwear" }
C20: { zh: 木材加工和木、竹、藤、棕、草制品业, en: "Wood, bamboo and straw products" }
C21: { zh: 家具制造业, en: "Furniture" }
C22: { zh: 造纸和纸制品业, en: "Paper and paper products" }
C23: { zh: 印刷和记录媒介复制业, en: "Printing and recorded media" }
C24: { zh: 文教、工美、体育和娱乐用品制造业, en: "Stationery, craft, sports and leisure goods" }
C25: { zh: 石油、煤炭及其他燃料加工业, en: "Petroleum, coal and fuel processing" }
C26: { zh: 化学原料和化学制品制造业, en: "Chemicals" }
C27: { zh: 医药制造业, en: "Pharmaceuticals" }
C28: { zh: 化学纤维制造业, en: "Chemical fibres" }
C29: { zh: 橡胶和塑料制品业, en: "Rubber and plastic products" }
C30: { zh: 非金属矿物制品业, en: "Non-metallic mineral products" }
C31: { zh: 黑色金属冶炼和压延加工业, en: "Ferrous metal smelting and rolling" }
C32: { zh: 有色金属冶炼和压延加工业, en: "Non-ferrous metal smelting and rolling" }
C33: { zh: 金属制品业, en: "Metal products" }
C34: { zh: 通用设备制造业, en: "General-purpose machinery" }
C35: { zh: 专用设备制造业, en: "Special-purpose machinery" }
C36: { zh: 汽车制造业, en: "Motor vehicles" }
C37: { zh: 铁路、船舶、航空航天和其他运输设备制造业, en: "Rail, ship, aerospace and other transport equipment" }
C38: { zh: 电气机械和器材制造业, en: "Electrical machinery and equipment" }
C39: { zh: 计算机、通信和其他电子设备制造业, en: "Computers, communications and electronic equipment" }
C40: { zh: 仪器仪表制造业, en: "Instruments and meters" }
C41: { zh: 其他制造业, en: "Other manufacturing" }
C42: { zh: 废弃资源综合利用业, en: "Waste recycling" }
C43: { zh: 金属制品、机械和设备修理业, en: "Machinery and equipment repair" }
D: { zh: 电力、热力、燃气及水生产和供应业, en: "Electricity, heat, gas and water" }
D44: { zh: 电力、热力生产和供应业, en: "Electricity and heat" }
D45: { zh: 燃气生产和供应业, en: "Gas" }
D46: { zh: 水的生产和供应业, en: "Water" }
E: { zh: 建筑业, en: "Construction" }
E47: { zh: 房屋建筑业, en: "Building construction" }
E48: { zh: 土木工程建筑业, en: "Civil engineering" }
E49: { zh: 建筑安装业, en: "Building installation" }
E50: { zh: 建筑装饰、装修和其他建筑业, en: "Decoration and other construction" }
F: { zh: 批发和零售业, en: "Wholesale and retail" }
F51: { zh: 批发业, en: "Wholesale" }
F52: { zh: 零售业, en: "Retail" }
G: { zh: 交通运输、仓储和邮政业, en: "Transport, storage and post" }
G53: { zh: 铁路运输业, en: "Rail transport" }
G54: { zh: 道路运输业, en: "Road transport" }
G55: { zh: 水上运输业, en: "Water transport" }
G56: { zh: 航空运输业, en: "Air transport" }
G57: { zh: 管道运输业, en: "Pipeline transport" }
G58: { zh: 多式联运和运输代理业, en: "Multimodal transport and forwarding" }
G59: { zh: 装卸搬运和仓储业, en: "Cargo handling and storage" }
G60: { zh: 邮政业, en: "Postal services" }
H: { zh: 住宿和餐饮业, en: "Accommodation and catering" }
H61: { zh: 住宿业, en: "Accommodation" }
H62: { zh: 餐饮业, en: "Catering" }
I: { zh: 信息传输、软件和信息技术服务业, en: "Telecommunications, software and IT" }
I63: { zh: 电信、广播电视和卫星传输服务, en: "Telecommunications and broadcast transmission" }
I64: { zh: 互联网和相关服务, en: "Internet services" }
I65: { zh: 软件和信息技术服务业, en: "Software and IT services" }
J: { zh: 金融业, en: "Finance" }
J66: { zh: 货币金融服务, en: "Banking and monetary services" }
J67: { zh: 资本市场服务, en: "Capital market services" }
J68: { zh: 保险业, en: "Insurance" }
J69: { zh: 其他金融业, en: "Other finance" }
K: { zh: 房地产业, en: "Real estate" }
K70: { zh: 房地产业, en: "Real estate" }
L: { zh: 租赁和商务服务业, en: "Leasing and business services" }
L71: { zh: 租赁业, en: "Leasing" }
L72: { zh: 商务服务业, en: "Business services" }
M: { zh: 科学研究和技术服务业, en: "Research and technical services" }
M73: { zh: 研究和试验发展, en: "Research and development" }
M74: { zh: 专业技术服务业, en: "Professional technical services" }
M75: { zh: 科技推广和应用服务业, en: "Technology promotion and application" }
N: { zh: 水利、环境和公共设施管理业, en: "Water conservancy, environment and public facilities" }
N76: { zh: 水利管理业, en: "Water conservancy" }
N77: { zh: 生态保护和环境治理业, en: "Ecological protection and remediation" }
N78: { zh: 公共设施管理业, en: "Public facilities management" }
N79: { zh: 土地管理业, en: "Land management" }
O: { zh: 居民服务、修理和其他服务业, en: "Household, repair and other services" }
O80: { zh: 居民服务业, en: "Household services" }
O81: { zh: 机动车、电子产品和日用产品修理业, en: "Vehicle, electronics and household goods repair" }
O82: { zh: 其他服务业, en: "Other services" }
P: { zh: 教育, en: "Education" }
P83: { zh: 教育, en: "Education" }
Q: { zh: 卫生和社会工作, en: "Health and social work" }
Q84: { zh: 卫生, en: "Health" }
Q85: { zh: 社会工作, en: "Social work" }
R: { zh: 文化、体育和娱乐业, en: "Culture, sports and entertainment" }
R86: { zh: 新闻和出版业, en: "News and publishing" }
R87: { zh: 广播、电视、电影和录音制作业, en: "Radio, television, film and recording" }
R88: { zh: 文化艺术业, en: "Culture and arts" }
R89: { zh: 体育, en: "Sports" }
R90: { zh: 娱乐业, en: "Entertainment" }
S: { zh: 公共管理、社会保障和社会组织, en: "Public administration and social organizations" }
S91: { zh: 中国共产党机关, en: "Communist Party organs" }
S92: { zh: 国家机构, en: "State organs" }
S93: { zh: 人民政协、民主党派, en: "CPPCC and democratic parties" }
S94: { zh: 社会保障, en: "Social security" }
S95: { zh: 群众团体、社会团体和其他成员组织, en: "Membership organizations" }
S96: { zh: 基层群众自治组织, en: "Local self-governing organizations" }
T: { zh: 国际组织, en: "International organizations" }
T97: { zh: 国际组织, en: "International organizations" }
