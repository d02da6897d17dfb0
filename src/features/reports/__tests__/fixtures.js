export const CREDIT_CODE = '91330100MA00000001';
export const COMPANY = {
  creditCode: CREDIT_CODE,
  name: '杭州示例科技有限公司',
  headOffice: null,
};

export const createLabel = text => ({ en: text, zh: text });

export const createComponent = (
  dimension,
  recordCount,
  weight,
  coverageState = 'current',
) => ({
  dimension,
  recordCount,
  weight,
  points: recordCount * weight,
  coverageState,
});

const LITIGATION = {
  key: 'litigation',
  tab: 'risk',
  label: createLabel('Litigation'),
  severity: 'medium',
  titleField: 'cause',
  dateField: null,
  statusField: null,
  previewFields: [],
  fields: [
    { key: 'cause', type: 'text', label: createLabel('Cause') },
    { key: 'court', type: 'text', label: createLabel('Court') },
  ],
  totalCount: 14,
  coverageState: 'current',
  coverage: [{ source: 'Court feed', asOf: '2026-01-04', isStale: false }],
  records: [
    {
      itemId: 'case-1',
      date: '2025-06-01',
      title: '买卖合同纠纷',
      payload: { cause: '买卖合同纠纷', court: '示例区人民法院' },
      links: {},
      companyRole: 'respondent',
      source: 'Court feed',
      asOf: '2026-01-04',
      removedAt: null,
      removalReason: null,
    },
  ],
};

const UNCHECKED_DIMENSION = {
  ...LITIGATION,
  key: 'equity_freezes',
  label: createLabel('Equity freezes'),
  totalCount: 0,
  coverageState: 'unchecked',
  coverage: [],
  records: [],
};

export const CITATION = {
  dimension: 'litigation',
  itemId: LITIGATION.records[0].itemId,
};

export const createFinding = fields => ({
  key: 'litigation',
  severity: 'medium',
  title: createLabel('Defendant in 11 cases'),
  text: createLabel('Most are supplier disputes.'),
  dimension: 'litigation',
  dimensionLabel: LITIGATION.label,
  group: 'risk',
  recordCount: 11,
  citations: [CITATION],
  ...fields,
});

export const createReport = fields => ({
  id: 'r1',
  kind: 'full',
  companyCode: CREDIT_CODE,
  companyName: COMPANY.name,
  groups: ['risk'],
  language: 'en',
  state: 'emailed',
  mailState: 'sent',
  emailTo: 'officer@example.com',
  riskScore: 14,
  riskLevel: 'low',
  fileUrl: '/reports/r1/file',
  fileName: 'report.pdf',
  error: null,
  retriesLeft: 3,
  createdAt: '2026-01-05T02:00:00Z',
  queuedAt: new Date().toISOString(),
  readyAt: '2026-01-05T02:00:01Z',
  ...fields,
});

export const createUnfinishedReport = fields =>
  createReport({
    state: 'queued',
    mailState: 'pending',
    riskScore: null,
    riskLevel: null,
    fileUrl: null,
    readyAt: null,
    snapshot: null,
    ...fields,
  });

export const createReadyReport = ({ risk, ...fields } = {}) =>
  createReport({
    snapshot: {
      generatedAt: '2026-01-05T02:00:01Z',
      company: COMPANY,
      summary: createLabel('The registration is active.'),
      risk: {
        score: 14,
        level: 'low',
        components: [createComponent('litigation', 14, 1)],
        litigationRoles: {
          plaintiffCount: 3,
          defendantCount: 11,
          otherCount: 0,
        },
        redFlags: [],
        ...risk,
      },
      componentLabels: {},
      findings: [],
      questions: [],
      timeline: null,
      comparison: null,
      ownership: null,
      citedRecords: [LITIGATION],
      sections: [
        {
          group: 'risk',
          totalCount: 14,
          dimensions: [LITIGATION, UNCHECKED_DIMENSION],
        },
      ],
      sources: [
        {
          name: 'Court feed',
          earliestAsOf: '2026-01-04',
          latestAsOf: '2026-01-04',
          dimensionCount: 1,
        },
      ],
      coverageGaps: [
        {
          key: 'equity_freezes',
          group: 'risk',
          label: UNCHECKED_DIMENSION.label,
          state: 'unchecked',
          isScoreInput: false,
        },
      ],
    },
    ...fields,
  });
