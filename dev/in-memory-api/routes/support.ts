import type { Schemas } from '../../../src/api';
import { buildPage } from '../buildPage';
import { defineRoute } from '../defineRoute';

export function buildSupportCase(
  overrides: Partial<Schemas['SupportCase']> = {}
): Schemas['SupportCase'] {
  return {
    id: 'case-1',
    number: 100001,
    topic: 'card',
    subject: 'My card',
    state: 'open',
    nextUpdateOn: null,
    unreadCount: 0,
    preview: '',
    lastMessageAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildSupportMessage(
  overrides: Partial<Schemas['SupportMessage']> = {}
): Schemas['SupportMessage'] {
  return {
    id: 'message-1',
    author: 'user',
    text: 'An ATM kept my card.',
    attachments: [],
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export const supportRoutes = [
  defineRoute('get', '/support', () => ({
    email: 'help@curlew.example',
    phone: '+61255501234',
    messageLimits: {
      maxAttachmentCount: 5,
      maxFileBytes: 10 * 1024 * 1024,
    },
  })),
  defineRoute('get', '/support-cases', () => buildPage()),
  defineRoute('post', '/support-cases', () => buildSupportCase()),
  defineRoute('get', '/support-cases/{id}/messages', () => ({
    supportCase: buildSupportCase(),
    results: [buildSupportMessage()],
    nextCursor: null,
  })),
  defineRoute('post', '/support-cases/{id}/messages', () =>
    buildSupportMessage()
  ),
  defineRoute('post', '/support-messages/{id}/read', () => {}),
];
