export const CREDIT_CODE = '91330106MA0000001X';
export const OTHER_CREDIT_CODE = '91330106MA0000002X';

const createCompanyParty = (creditCode, name) => ({
  id: `company:${creditCode}`,
  kind: 'company',
  name,
  creditCode,
  status: 'active',
  riskLevel: 'low',
  person: null,
});

export const COMPANY = createCompanyParty(CREDIT_CODE, '杭州甲木有限公司');
export const OTHER_COMPANY = createCompanyParty(
  OTHER_CREDIT_CODE,
  '杭州乙川有限公司',
);
export const PERSON = {
  id: 'person:1',
  kind: 'person',
  name: '王磊',
  person: { creditCode: CREDIT_CODE, name: '王磊' },
};
