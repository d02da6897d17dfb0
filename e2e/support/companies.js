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
