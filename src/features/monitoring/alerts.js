import { formatDate } from '../../utils';

export const SEVERITIES = ['high', 'medium', 'low', 'info'];

const SEVERITY_TONES = { high: 'high', medium: 'medium' };

/** A resolved record is green. A record that is only unpublished is neutral. */
export function getAlertTone({ changeType, removalReason, severity }) {
  if (changeType === 'removed') {
    return removalReason === 'resolved' ? 'low' : 'neutral';
  }
  return SEVERITY_TONES[severity] ?? 'info';
}

/**
 * Returns the feed's rows: a `day` row before each day's `alert` rows. The
 * last day's `unreadCount` is null while `hasNextPage`, since it may be partial.
 */
export function buildFeedRows(alerts, hasNextPage) {
  const days = [];
  for (const alert of alerts) {
    const date = formatDate(alert.occurredAt);
    if (days.at(-1)?.date !== date) days.push({ date, alerts: [] });
    days.at(-1).alerts.push(alert);
  }
  return days.flatMap(day => [
    {
      type: 'day',
      key: `day-${day.alerts.at(-1).id}`,
      occurredAt: day.alerts[0].occurredAt,
      unreadCount:
        hasNextPage && day === days.at(-1)
          ? null
          : day.alerts.filter(alert => !alert.read).length,
    },
    ...day.alerts.map((alert, index) => ({
      type: 'alert',
      key: String(alert.id),
      alert,
      isFirst: index === 0,
      isLast: index === day.alerts.length - 1,
    })),
  ]);
}

/** Puts the companies with the newest unread alerts first. */
export function sortWatchesByUnread(watches) {
  const getAlertId = watch => watch.latestUnreadAlert?.id ?? 0;
  return [...watches].sort(
    (first, second) => getAlertId(second) - getAlertId(first),
  );
}
