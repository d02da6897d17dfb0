const createLabel = text => ({ en: text, zh: text });

export function createBenchmark(overrides) {
  return {
    p25: '1.15',
    median: '1.52',
    p75: '1.88',
    caption: createLabel('Listed companies, division 34, 2024, 52 companies'),
    ...overrides,
  };
}

export function createRatio(overrides) {
  return {
    key: 'current_ratio',
    label: createLabel('Current ratio'),
    format: 'number',
    isHigherBetter: true,
    value: '2',
    unavailableReason: null,
    formula: createLabel('Current assets ÷ current liabilities'),
    expression: '{current_assets} ÷ {current_liabilities}',
    operands: [
      {
        key: 'current_assets',
        label: createLabel('Current assets'),
        value: '200',
      },
      {
        key: 'current_liabilities',
        label: createLabel('Current liabilities'),
        value: '100',
      },
    ],
    notes: [],
    isUnreliable: false,
    remarks: [],
    benchmark: createBenchmark(),
    position: 'top_quartile',
    ...overrides,
  };
}

/** Returns the items of a balanced statement; `amounts` overrides values by account code. */
export function createItems(amounts) {
  return Object.entries({
    current_assets: '200',
    current_liabilities: '100',
    total_assets: '1000',
    total_liabilities: '600',
    total_equity: '400',
    ...amounts,
  }).map(([code, value]) => ({
    code,
    label: createLabel(code),
    value,
    priorValue: null,
    origin: 'typed',
  }));
}

export function createTrendPoint(period, overrides) {
  return {
    statementId: period,
    period,
    revenue: null,
    netProfit: null,
    totalAssets: null,
    operatingCashFlow: null,
    ratios: {},
    ...overrides,
  };
}

export function createAnalysis(overrides) {
  return {
    statementId: 's1',
    companyCode: '91330100MA00000001',
    companyName: '杭州示例科技有限公司',
    industry: createLabel('General equipment'),
    period: '2025FY',
    monthCount: 12,
    currency: 'CNY',
    items: createItems(),
    balanceCheck: { state: 'balanced', difference: '0' },
    ratios: [createRatio()],
    warningSigns: [],
    uncheckedNote: null,
    trend: { points: [createTrendPoint('2025FY')], exclusions: [], note: null },
    ...overrides,
  };
}
