import { findDimension } from '../companies';

const PENALTIES_KEY = 'administrative_penalties';
const BADGE_KEYS = [
  'litigation',
  'dishonest_debtors',
  'abnormal_operations',
  PENALTIES_KEY,
];

function createBadge({ risk, riskCounts }, dimension) {
  const { key } = dimension;
  if (key !== PENALTIES_KEY) {
    return { dimension, count: riskCounts[key], targetKey: key };
  }
  // The score component also counts environmental penalties, once per decision.
  const count = risk.components.find(
    component => component.dimension === key,
  ).recordCount;
  const isEnvironmentalOnly = count > 0 && riskCounts[key] === 0;
  return {
    dimension,
    count,
    targetKey: isEnvironmentalOnly ? 'environmental_penalties' : key,
  };
}

/** Lists the header's badges as `{dimension, count, targetKey}`. */
export function listBadges(profile, dimensions) {
  return BADGE_KEYS.map(key => findDimension(dimensions, key))
    .filter(Boolean)
    .map(dimension => createBadge(profile, dimension));
}
