export const POLLING_INTERVAL_MS = 2000;

export const isGenerating = report =>
  ['queued', 'generating'].includes(report.state);

export const isReady = report => ['ready', 'emailed'].includes(report.state);

/** Combines `state` and `mailState` into the status that the user sees. */
export function getReportStatus(report) {
  if (!isReady(report)) return report.state;
  return { pending: 'sending', sent: 'emailed', failed: 'notSent' }[
    report.mailState
  ];
}

/** Returns true while the server will change `report` without a request. */
export const isInProgress = report =>
  isGenerating(report) || getReportStatus(report) === 'sending';
