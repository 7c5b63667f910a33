import { Platform } from 'react-native';
import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

export const DENIED_SETTINGS = { authorizationStatus: 0 };
const AUTHORIZED_SETTINGS = { authorizationStatus: 1 };

function createNotificationModule() {
  return {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getNotificationSettings: async () => AUTHORIZED_SETTINGS,
    requestPermission: async () => AUTHORIZED_SETTINGS,
    createChannel: async (_channel: object) => {},
    displayNotification: async (_notification: object) => {},
    cancelDisplayedNotifications: async () => {},
    getInitialNotification: async (): Promise<object | null> => null,
  };
}

/** react-native.config.js unlinks the library on iOS. */
export const notificationModule =
  Platform.OS === 'android'
    ? stubNativeModule('NotifeeApiModule', createNotificationModule)
    : undefined;
