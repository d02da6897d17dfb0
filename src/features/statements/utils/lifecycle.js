export const POLLING_INTERVAL_MS = 1000;

export const isInProgress = ({ state }) =>
  state === 'uploaded' || state === 'recognising';
