export const CREDIT_CODE = '91330108MA2XK7LY4R';
export const LINKED_CREDIT_CODE = '91330212MA5NQ72J6J';
export const COMPANY_NAME = '杭州澜屿精密科技有限公司';
export const CURRENT_COVERAGE = [
  { source: 'Court feed', asOf: '2026-12-30', isStale: false },
];

const createLabel = text => ({ en: text, zh: `${text}（中文）` });

export function createDescription(key, label, overrides) {
  return {
    key,
    tab: 'risk',
    label: createLabel(label),
    severity: 'medium',
    titleField: 'case_number',
    dateField: null,
    statusField: 'status',
    previewFields: ['amount'],
    fields: [
      { key: 'case_number', type: 'text', label: createLabel('Case number') },
      { key: 'status', type: 'text', label: createLabel('Status') },
      { key: 'amount', type: 'money', label: createLabel('Amount') },
      {
        key: 'counterparty',
        type: 'party',
        label: createLabel('Counterparty'),
      },
    ],
    ...overrides,
  };
}

export const DESCRIPTIONS = [
  createDescription('officers', 'Officers', { tab: 'basic' }),
  createDescription('administrative_penalties', 'Administrative penalties'),
  createDescription('environmental_penalties', 'Environmental penalties'),
  createDescription('litigation', 'Litigation cases'),
  createDescription('abnormal_operations', 'Abnormal-operation listings', {
    severity: 'high',
  }),
  createDescription('dishonest_debtors', 'Dishonest-debtor listings', {
    severity: 'high',
  }),
  createDescription('shareholders', 'Shareholders', {
    tab: 'ownership',
    titleField: 'counterparty',
  }),
];

export function createRecord(itemId, overrides) {
  return {
    itemId,
    date: null,
    title: `Case ${itemId}`,
    payload: {
      case_number: itemId,
      amount: { amount: '2380000', currency: 'CNY' },
      counterparty: '宁波砚川新材料有限公司',
    },
    links: {},
    companyRole: 'respondent',
    source: 'Court feed',
    asOf: '2026-12-30',
    removedAt: null,
    removalReason: null,
    ...overrides,
  };
}

export function createRisk(overrides) {
  return {
    score: 0,
    level: 'low',
    components: [createScoreComponent('administrative_penalties')],
    litigationRoles: { plaintiffCount: 0, defendantCount: 0, otherCount: 0 },
    redFlags: [],
    ...overrides,
  };
}

export function createScoreComponent(dimension, overrides) {
  return {
    dimension,
    recordCount: 0,
    weight: 3,
    points: 0,
    coverageState: 'current',
    ...overrides,
  };
}

export const COMPANY_PARTY = createCompanyParty(COMPANY_NAME, CREDIT_CODE);

export function createCompanyParty(name, creditCode = name, overrides = {}) {
  return {
    id: `company:${creditCode}`,
    kind: 'company',
    name,
    creditCode,
    status: 'active',
    riskLevel: 'low',
    riskRecordCount: 0,
    ...overrides,
  };
}

export function createPersonParty(name, overrides) {
  return {
    id: `person:${name}`,
    kind: 'person',
    name,
    person: { creditCode: CREDIT_CODE, name },
    ...overrides,
  };
}

/** `holders` and `investees` are `[party, shareRatio]` pairs. */
export function createNeighborhood({
  center = COMPANY_PARTY,
  holders = [],
  investees = [],
  ...overrides
} = {}) {
  const createLink = (source, target, shareRatio) => ({
    sourceId: source.id,
    targetId: target.id,
    role: 'shareholder',
    shareRatio,
  });
  return {
    centerId: center.id,
    parties: [center, ...[...holders, ...investees].map(([party]) => party)],
    links: [
      ...holders.map(([party, ratio]) => createLink(party, center, ratio)),
      ...investees.map(([party, ratio]) => createLink(center, party, ratio)),
    ],
    holderCount: holders.length,
    investeeCount: investees.length,
    ...overrides,
  };
}

export function createOwnership({
  holders,
  investees,
  controller,
  ...overrides
} = {}) {
  return {
    coverage: CURRENT_COVERAGE,
    isTopTen: false,
    periodEnd: null,
    registeredCapital: { amount: '86000000', currency: 'CNY' },
    neighborhood: createNeighborhood({ holders, investees }),
    controller: {
      state: 'not_determined',
      party: null,
      votingRatio: null,
      totalShareRatio: null,
      chains: [],
      isIncomplete: false,
      ...controller,
    },
    beneficialOwners: [],
    tracedRatio: '0',
    untracedRatio: '100',
    warnings: [],
    ...overrides,
  };
}

/** `summaries` overrides, by dimension key, the default of a checked zero. */
export function createProfile({ summaries = {}, ...overrides } = {}) {
  const keys = new Set([
    ...DESCRIPTIONS.map(({ key }) => key),
    ...Object.keys(summaries),
  ]);
  const dimensions = [...keys].map(key => ({
    key,
    count: summaries[key]?.records?.length ?? 0,
    coverage: CURRENT_COVERAGE,
    records: [],
    ...summaries[key],
  }));
  return {
    creditCode: CREDIT_CODE,
    name: COMPANY_NAME,
    status: 'active',
    statusText: '存续',
    hasStatusWarning: false,
    legalRep: '沈知远',
    registeredCapital: '86000000',
    capitalCurrency: 'CNY',
    foundedOn: '2014-03-18',
    riskCounts: Object.fromEntries(
      dimensions.map(({ key, count }) => [key, count]),
    ),
    source: 'Registry',
    asOf: '2026-12-31',
    isBranch: false,
    headOffice: null,
    risk: createRisk(),
    ownership: createOwnership(),
    dimensions,
    ...overrides,
  };
}

export const PROFILE_ROUTE = `GET /companies/${CREDIT_CODE}`;

/** Returns the fake server's routes for the catalogue and one profile. */
export function createCompanyRoutes(
  profile = createProfile(),
  descriptions = DESCRIPTIONS,
) {
  return {
    'GET /dimensions': { items: descriptions, nextCursor: null },
    [PROFILE_ROUTE]: profile,
  };
}
