import { createCompany } from '../../search/__tests__/fixtures';

/** The credit code is `tradeName`, which keeps expectations readable. */
export const createSummary = (tradeName, fields) =>
  createCompany(tradeName, { creditCode: tradeName, riskScore: 0, ...fields });

export function createWatch(tradeName, riskLevel, fields) {
  return {
    companyCode: tradeName,
    company: createSummary(tradeName, { riskLevel }),
    staleDimensions: [],
    missingDimensions: [],
    unread: 0,
    ...fields,
  };
}

export function createEntry(outcome, tradeNames, fields) {
  const candidates = tradeNames.map(tradeName => ({
    company: createSummary(tradeName),
    matchedBy: 'name',
    isWatched: false,
  }));
  return {
    name: '原文',
    code: null,
    isCodeRounded: false,
    outcome,
    candidates,
    ...fields,
  };
}
