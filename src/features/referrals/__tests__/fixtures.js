import validation from '../../../../server/tests/referrals/validation_cases.json';

export const { request: REQUEST, cases: VALIDATION_CASES } = validation;

const TIME = '2026-01-05T02:00:00Z';

/** `statuses` is the timeline; its last entry is the current status. */
export const createReferral = (statuses = ['submitted'], fields = {}) => ({
  ...REQUEST,
  id: '1',
  amountCny: '5000000.00',
  status: statuses.at(-1),
  reward: null,
  createdAt: TIME,
  updatedAt: TIME,
  timeline: statuses.map(status => ({ status, changedAt: TIME })),
  ...fields,
});
