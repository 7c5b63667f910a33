import { buildPage } from '../buildPage';
import { defineRoute } from '../defineRoute';

export const notificationRoutes = [
  defineRoute('get', '/notifications', () => buildPage()),
  defineRoute('get', '/notifications/unread-count', () => ({ unreadCount: 0 })),
  defineRoute('post', '/notifications/{id}/read', () => {}),
  defineRoute('get', '/notification-preferences', () => [
    { category: 'purchases' as const, isMuted: false, canMute: true },
    { category: 'security' as const, isMuted: false, canMute: false },
  ]),
  defineRoute('post', '/poll-token', () => ({
    token: 'poll-token',
    cursor: new Date().toISOString(),
  })),
  defineRoute('put', '/push-token', () => {}),
];
