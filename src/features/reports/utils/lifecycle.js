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
const isInProgress = report =>
  isGenerating(report) || getReportStatus(report) === 'sending';

export const POLLING_OPTIONS = { isInProgress, pollingInterval: 2000 };
