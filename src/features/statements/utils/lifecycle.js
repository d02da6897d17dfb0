export const isInProgress = ({ state }) =>
  state === 'uploaded' || state === 'recognising';

export const POLLING_OPTIONS = { isInProgress, pollingInterval: 1000 };
