import type { PushMessage, PushService } from '../../src/services';

export interface ScriptedPushService extends PushService {
  emitMessage(message: PushMessage): void;
}

export function createScriptedPushService(): ScriptedPushService {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    requestPermission: async () => true,
    register: () => () => {},
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage: (message) => handlers.forEach((handler) => handler(message)),
  };
}
