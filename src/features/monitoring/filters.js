export const EMPTY_FILTER = { dimensions: [], severities: [] };

/** The dimensions of each quick filter chip, by translation key. */
export const QUICK_FILTERS = {
  litigation: ['litigation', 'case_filings', 'court_hearings', 'court_notices'],
  enforcement: [
    'dishonest_debtors',
    'enforcements',
    'consumption_restrictions',
    'terminated_enforcements',
  ],
  penalties: ['administrative_penalties', 'environmental_penalties'],
  shareholders: ['shareholders', 'top_shareholders', 'actual_controllers'],
  registration: ['business_registration', 'legal_representative', 'officers'],
};

export function countCriteria({ dimensions, severities, companyCode, unread }) {
  return [dimensions.length, severities.length, companyCode, unread].filter(
    Boolean,
  ).length;
}

export function hasSameValues(first, second) {
  return (
    first.length === second.length &&
    first.every(value => second.includes(value))
  );
}

export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
