import { createAlert } from '../../../testing/monitoringFixtures';
import { buildFeedRows, getAlertTone } from '../alerts';

const ALERTS = [
  createAlert(3, { occurredAt: '2025-03-05T00:01:00' }),
  createAlert(2, { occurredAt: '2025-03-04T23:59:00', read: true }),
  createAlert(1, { occurredAt: '2025-03-04T08:00:00' }),
];

const listUnreadCounts = rows =>
  rows.filter(row => row.type === 'day').map(row => row.unreadCount);

test('alerts are grouped by local day', () => {
  const rows = buildFeedRows(ALERTS, false);
  expect(rows.map(row => row.alert?.id ?? 'day')).toEqual([
    'day',
    3,
    'day',
    2,
    1,
  ]);
  expect(listUnreadCounts(rows)).toEqual([1, 1]);
});

test('a partly loaded day has no unread count', () => {
  expect(listUnreadCounts(buildFeedRows(ALERTS, true))).toEqual([1, null]);
});

test.each([
  ['resolved', 'low'],
  ['unpublished', 'neutral'],
])('a removal with the reason %s has the tone %s', (removalReason, tone) => {
  const alert = createAlert(1, { changeType: 'removed', removalReason });
  expect(getAlertTone(alert)).toBe(tone);
});
