import { Platform } from 'react-native';
import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

const AUTHORIZED_STATUS = 2;

function createPushModule() {
  return {
    ...EVENT_EMITTER_METHODS,
    checkPermissions: (callback: (settings: object) => void) =>
      callback({ authorizationStatus: AUTHORIZED_STATUS }),
    requestPermissions: async () => ({}),
    abandonPermissions() {},
    removeAllDeliveredNotifications() {},
    getInitialNotification: async (): Promise<object | null> => null,
  };
}

/** The library has no Android code. */
export const pushModule =
  Platform.OS === 'ios'
    ? stubNativeModule('RNCPushNotificationIOS', createPushModule)
    : undefined;
