import type { Schemas } from '../../src/api';
import type {
  PushAdapter,
  PushMessage,
  PushPermission,
} from '../../src/services';

export const SCRIPTED_PUSH_TOKEN = 'c0ffee00'.repeat(8);

export const SCRIPTED_NOTIFICATIONS = {
  cardReady: {
    id: 'notification-1',
    category: 'account',
    kind: 'card_ready',
    title: 'Card ready',
    body: 'Your virtual card is ready to use.',
    subjectType: 'card',
    resources: ['notifications', 'cards'],
    subjectId: null,
    readAt: null,
    createdAt: '2027-01-08T09:41:00Z',
  },
  sharePaid: {
    id: 'notification-2',
    category: 'splits',
    kind: 'money_received',
    title: 'Jack O. paid their share',
    body: '¥4,500 for Dinner in Shibuya.',
    subjectType: 'split',
    resources: ['notifications', 'splits'],
    subjectId: null,
    readAt: null,
    createdAt: '2027-01-08T09:45:00Z',
  },
} satisfies Record<string, Schemas['Notification']>;

interface ScriptedPushOptions {
  initialPermission?: PushPermission;
  /** The user's choice in the system prompt. */
  promptResult?: 'granted' | 'denied';
}

interface ScriptedPush extends PushAdapter {
  /** Returns whether the system would deliver messages to this phone. */
  hasToken(): boolean;
  listSeenIds(): string[];
  /** Delivers a scripted message in the foreground, or with `isOpened` as a tapped one. */
  emitMessage(
    name: keyof typeof SCRIPTED_NOTIFICATIONS,
    options?: { isOpened?: boolean; isOwnChange?: boolean }
  ): void;
}

/** A PushService whose messages come from `emitMessage` instead of the system's push channel. */
export function createScriptedPush({
  initialPermission = 'granted',
  promptResult = 'granted',
}: ScriptedPushOptions = {}): ScriptedPush {
  const handlers = new Set<(message: PushMessage) => void>();
  const seenIds = new Set<string>();
  let permission = initialPermission;
  let hasToken = false;
  let launchMessage: PushMessage | undefined;

  return {
    createPushService: (requests) => ({
      getPermission: async () => permission,
      async requestPermission() {
        if (permission === 'undetermined') {
          permission = promptResult;
        }
        return permission === 'granted';
      },
      async getToken() {
        hasToken = true;
        return SCRIPTED_PUSH_TOKEN;
      },
      register: requests.registerPushToken,
      async markSeen(notificationIds) {
        notificationIds.forEach((id) => seenIds.add(id));
      },
      onMessage(handler) {
        handlers.add(handler);
        if (launchMessage) {
          handler(launchMessage);
          launchMessage = undefined;
        }
        return () => handlers.delete(handler);
      },
    }),
    unregisterPush() {
      hasToken = false;
    },
    hasToken: () => hasToken,
    listSeenIds: () => [...seenIds],
    emitMessage(name, { isOpened = false, isOwnChange } = {}) {
      const notification = SCRIPTED_NOTIFICATIONS[name];
      const message = { notification, isOpened, isOwnChange };
      if (isOpened && handlers.size === 0) {
        launchMessage = message;
      }
      handlers.forEach((handler) => handler(message));
    },
  };
}
