export const MAX_SCORE = 100;

export const RISK_BANDS = [
  { level: 'low', min: 0, max: 29 },
  { level: 'medium', min: 30, max: 59 },
  { level: 'high', min: 60, max: MAX_SCORE },
];

export const getBandIndex = level =>
  RISK_BANDS.findIndex(band => band.level === level);

/**
 * Returns how `level` relates to the band of `score`: 'incomplete', 'raised'
 * (by red flags), 'lowered' (by cases that the company brought) or 'matched'.
 */
export function getLevelBasis({ score, level }) {
  if (level === 'incomplete') return 'incomplete';
  const band = RISK_BANDS[getBandIndex(level)];
  if (score < band.min) return 'raised';
  return score > band.max ? 'lowered' : 'matched';
}

/** A component has no known count when no source has checked it. */
export const isComponentUnknown = ({ coverageState, recordCount }) =>
  coverageState === 'unchecked' && recordCount === 0;
