export const ROUTE = 'GET /companies';
export const CREDIT_CODE = '91330108MA2XK7LY4Q';

export function createCompany(tradeName, fields) {
  return {
    creditCode: CREDIT_CODE,
    name: `杭州${tradeName}有限公司`,
    status: 'active',
    hasStatusWarning: false,
    legalRep: '沈知远',
    registeredCapital: '86000000.00',
    capitalCurrency: 'CNY',
    foundedOn: '2014-03-18',
    province: { en: 'Zhejiang', zh: '浙江' },
    riskCounts: { litigation: 14 },
    riskLevel: 'low',
    uncheckedDimensions: [],
    match: {
      kind: 'name',
      segments: [
        { text: '杭州', isMatch: false },
        { text: tradeName, isMatch: true },
        { text: '有限公司', isMatch: false },
      ],
    },
    ...fields,
  };
}

export const createPage = (items, nextCursor = null) => ({ items, nextCursor });
