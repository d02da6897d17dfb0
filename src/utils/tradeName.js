import { containsChinese } from './text';

const PROVINCES =
  '北京 天津 上海 重庆 河北 山西 辽宁 吉林 黑龙江 江苏 浙江 安徽 福建 江西 山东 河南 湖北 湖南 广东 海南 四川 贵州 云南 陕西 甘肃 青海 台湾 内蒙古 广西 西藏 宁夏 新疆 香港 澳门';
const CITIES =
  '石家庄 太原 呼和浩特 沈阳 大连 长春 哈尔滨 南京 苏州 无锡 常州 南通 徐州 杭州 宁波 温州 绍兴 嘉兴 合肥 福州 厦门 泉州 南昌 济南 青岛 烟台 郑州 洛阳 武汉 长沙 广州 深圳 珠海 佛山 东莞 南宁 海口 三亚 成都 绵阳 贵阳 昆明 拉萨 西安 兰州 西宁 银川 乌鲁木齐';

const REGION_PREFIX = new RegExp(
  `^(?:${`${PROVINCES} ${CITIES}`.replaceAll(' ', '|')})(?:省|市|(?:壮族|回族|维吾尔)?自治区)?`,
);
// The lookahead keeps words such as 市场 and 市政 intact.
const DIVISION_PREFIX = /^.{2,3}?(?:自治州|自治县|地区|[市县区])(?![场政])/;
const LEGAL_FORM_SUFFIX =
  /(?:集团)?(?:股份)?(?:有限)?(?:责任)?(?:总?公司|合伙企业).*$/;
const PARENTHESES = /[(（][^)）]*[)）]/g;

function removeAffix(name, pattern) {
  const remainder = name.replace(pattern, '');
  return remainder.length >= 2 ? remainder : name;
}

/**
 * Returns up to `length` characters of the trade name (字号) in a registered
 * name, or two initials for a Latin name. It is a heuristic for tiles only.
 */
export function getTradeName(name, length = 4) {
  if (!containsChinese(name)) {
    const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
    return words.map(([initial]) => initial.toUpperCase()).join('');
  }
  const tradeName = [
    PARENTHESES,
    LEGAL_FORM_SUFFIX,
    REGION_PREFIX,
    DIVISION_PREFIX,
  ].reduce(removeAffix, name.trim());
  const characters = Array.from(tradeName);
  return characters.slice(0, characters.length < length ? 2 : length).join('');
}
