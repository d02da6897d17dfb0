export { PushPermissionBanner } from './components/PushPermissionBanner';
export { useEventStream } from './hooks/useEventStream';
export { usePushNavigation } from './hooks/usePushNavigation';
export { usePushRegistration } from './hooks/usePushRegistration';
export { useRequestPushPermission } from './hooks/useRequestPushPermission';
