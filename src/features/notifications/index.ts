export { InboxButton } from './components/InboxButton';
export { NotificationsProvider } from './components/NotificationsProvider';
export { PushPermissionPrompt } from './components/PushPermissionPrompt';
export { InboxScreen } from './screens/InboxScreen';
export { NotificationPreferencesScreen } from './screens/NotificationPreferencesScreen';
