export { groupAlertDimensions } from './alertDimensions';
export { getAlertTone, sortWatchesByUnread } from './alerts';
export { MonitorButton } from './components/MonitorButton';
export { MonitoredTag } from './components/MonitoredTag';
export { useUnreadCount } from './hooks/useUnreadCount';
export { useWatchActions } from './hooks/useWatchActions';
export { useWatchList } from './hooks/useWatchList';
