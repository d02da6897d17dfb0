/** The statuses of a referral that succeeds, in order. */
export const SUCCESS_SEQUENCE = [
  'submitted',
  'reviewing',
  'matched',
  'closed_success',
];

export const STATUS_TONES = {
  submitted: 'info',
  reviewing: 'brand',
  matched: 'brand',
  closed_success: 'low',
  closed_declined: 'neutral',
};

export const isEditable = ({ status }) => status === 'submitted';

export const isSuccessful = ({ status }) => status === 'closed_success';

export const isOpen = ({ status }) => !status.startsWith('closed_');

export function getUpcomingStatuses(referral) {
  return isOpen(referral)
    ? SUCCESS_SEQUENCE.slice(SUCCESS_SEQUENCE.indexOf(referral.status) + 1)
    : [];
}
