export const COMPANY = {
  creditCode: '91330212MA5NQ72J6J',
  name: '宁波砚川新材料有限公司',
};

const createAccount = (code, en) => ({
  code,
  statement: 'balance_sheet',
  kind: 'balance',
  label: { en, zh: en },
});

export const ACCOUNTS = [
  createAccount('inventory', 'Inventory'),
  createAccount('current_assets', 'Current assets'),
  createAccount('current_liabilities', 'Current liabilities'),
];

export function createLineItem(
  code,
  value,
  reasons = [],
  confidence = reasons.length > 0 ? 0.7 : 0.98,
) {
  return {
    code,
    value,
    priorValue: null,
    confidence,
    sourceText: `${code} ${value}`,
    reasons,
    confirmed: false,
    needsConfirmation: confidence < 0.8,
  };
}

export function createStatement(fields) {
  return {
    id: 's1',
    companyCode: COMPANY.creditCode,
    companyName: COMPANY.name,
    period: '2025FY',
    source: 'upload',
    state: 'review',
    unit: 1,
    currency: 'CNY',
    fileNames: ['balance.pdf'],
    excludedFiles: [],
    errorCode: null,
    updatedAt: '2026-03-02T02:00:00Z',
    lineItems: [
      createLineItem('current_assets', '200.00'),
      createLineItem('current_liabilities', '100.00'),
    ],
    ...fields,
  };
}
