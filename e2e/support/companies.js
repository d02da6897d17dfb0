// Companies of the dev registry, server/dev/registry/data.
export const CLEAN_COMPANY = {
  name: '宁波砚川新材料有限公司',
  creditCode: '91330212MA5NQ72J6J',
};
export const TROUBLED_COMPANY = {
  name: '郑州峻磊建设工程有限公司',
  creditCode: '91410100MA6Q94P783',
};
export const UNCHECKED_COMPANY = {
  name: '天津海澄商贸有限公司',
  creditCode: '91120116MAP00R8FXT',
};
export const MOCKUP_COMPANY = {
  name: '杭州澜屿精密科技有限公司',
  creditCode: '91330108MA2XK7LY4R',
};
export const LARGE_COMPANY = {
  name: '北京衡岱建工集团股份有限公司',
  creditCode: '91110108MANDBMWC2J',
};
export const LONG_NAME_COMPANY = {
  name: '北京衡岱京津冀绿色低碳装配式建筑产业技术创新与城市更新工程咨询服务股份有限公司',
  creditCode: '91110108MAY4NUGYXF',
};
export const BRANCH_COMPANY = {
  name: '杭州澜屿精密科技有限公司宁波分公司',
  creditCode: '91330212MAHDQAEJ36',
};
export const REVOKED_COMPANY = {
  name: '上海澜屿供应链管理有限公司',
  creditCode: '91310115MA6B3HN23P',
};
export const LISTED_COMPANY = {
  name: '武汉岚序生物医药股份有限公司',
  creditCode: '91420100MA1PN9LJ00',
};
