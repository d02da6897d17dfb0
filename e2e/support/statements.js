import { expect } from '@playwright/test';

// Each account's `[value, priorValue]`, in multiples of a scale.
export const SOUND_FIGURES = {
  cash: [620, 540],
  accounts_receivable: [1650, 1524],
  other_receivables: [90, 80],
  inventory: [1030, 960],
  current_assets: [3480, 3190],
  total_assets: [6730, 6180],
  accounts_payable: [980, 930],
  current_liabilities: [1740, 1690],
  total_liabilities: [3930, 3660],
  total_equity: [2800, 2520],
  revenue: [4126, 3790],
  cost_of_sales: [3000, 2790],
  interest_expense: [58, 61],
  profit_before_tax: [392, 340],
  net_profit: [314, 272],
  operating_cash_flow: [356, 301],
};

/** Unbalanced, with negative equity, a loss and a negative payable. */
export const DISTRESSED_FIGURES = {
  ...SOUND_FIGURES,
  accounts_receivable: [2350, 1224],
  other_receivables: [790, 80],
  accounts_payable: [-120, 930],
  current_liabilities: [5140, 1690],
  total_liabilities: [7430, 3660],
  total_equity: [-260, 420],
  profit_before_tax: [-680, 340],
  net_profit: [-680, 272],
  operating_cash_flow: [-410, 301],
};

export async function createStatement(
  api,
  company,
  { figures, scale, period },
) {
  const lineItems = Object.entries(figures).map(([code, amounts]) => {
    const [value, priorValue] = amounts.map(amount =>
      (amount * scale).toFixed(2),
    );
    return { code, value, priorValue };
  });
  const response = await api.post('/statements', {
    data: { companyCode: company.creditCode, period, lineItems },
  });
  return response.json();
}

/** `content` is as for `createStatement`. */
export async function createAnalysedStatement(api, company, content) {
  const statement = await createStatement(api, company, content);
  await api.post(`/statements/${statement.id}/analysis`);
  return statement;
}

/** Uploads the CSV `text` and waits until its recognition has ended. */
export async function uploadStatement(api, company, text) {
  const response = await api.post('/statements/uploads', {
    multipart: {
      companyCode: company.creditCode,
      files: {
        name: '2025年度资产负债表.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(text),
      },
    },
  });
  const { id } = await response.json();
  await expect
    .poll(
      async () => (await (await api.get(`/statements/${id}`)).json()).state,
      { timeout: 60_000 },
    )
    .toMatch(/review|failed/);
}
