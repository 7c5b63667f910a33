// The iOS adapter. Android's bundle has pushService.android.ts, with the same export.
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { PushNotification } from '@react-native-community/push-notification-ios';
import type {
  AppServices,
  PushAdapter,
  PushMessage,
  PushPermission,
  Unsubscribe,
} from '../types';

const { AuthorizationStatus } = PushNotificationIOS;

// The library returns the launch message on every call, also after another user signs in.
let hasReadLaunchMessage = false;

function convertToPermission(
  authorizationStatus: number | undefined
): PushPermission {
  switch (authorizationStatus) {
    case AuthorizationStatus.UNAuthorizationStatusNotDetermined:
      return 'undetermined';
    case AuthorizationStatus.UNAuthorizationStatusDenied:
      return 'denied';
    default:
      return 'granted';
  }
}

function getPermission(): Promise<PushPermission> {
  return new Promise((resolve) =>
    PushNotificationIOS.checkPermissions(({ authorizationStatus }) =>
      resolve(convertToPermission(authorizationStatus))
    )
  );
}

async function requestPermission(): Promise<boolean> {
  await PushNotificationIOS.requestPermissions({ alert: true, sound: true });
  return (await getPermission()) === 'granted';
}

function getToken(): Promise<string> {
  return new Promise<string>((resolve, reject) => {
    PushNotificationIOS.addEventListener('register', resolve);
    PushNotificationIOS.addEventListener('registrationError', reject);
    // The library registers with APNs only as part of a permission request.
    requestPermission().catch(reject);
  }).finally(() => {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  });
}

/** The library tracks one listener per event, so this supports one handler at a time. */
function onMessage(handler: (message: PushMessage) => void): Unsubscribe {
  function forwardMessage(
    message: PushNotification | null,
    isOpened: boolean
  ): void {
    const { notification, isOwnChange } = message?.getData() ?? {};
    if (notification) {
      handler({ notification, isOwnChange, isOpened });
    }
  }

  // The library reports a tapped message as a local notification.
  PushNotificationIOS.addEventListener('localNotification', (message) =>
    forwardMessage(message, true)
  );
  PushNotificationIOS.addEventListener('notification', (message) =>
    forwardMessage(message, false)
  );
  if (!hasReadLaunchMessage) {
    hasReadLaunchMessage = true;
    PushNotificationIOS.getInitialNotification().then((message) =>
      forwardMessage(message, true)
    );
  }
  return () => {
    PushNotificationIOS.removeEventListener('localNotification');
    PushNotificationIOS.removeEventListener('notification');
  };
}

export function createPushAdapter(
  _services: Pick<AppServices, 'errorReporter' | 'server'>
): PushAdapter {
  return {
    createPushService: (requests) => ({
      getPermission,
      requestPermission,
      getToken,
      register: requests.registerPushToken,
      onMessage,
      // APNs delivers a message at once, so none arrives after the app has shown it.
      markSeen: async () => {},
    }),
    unregisterPush() {
      PushNotificationIOS.abandonPermissions();
      // They name the user's payments, and the next user could open them.
      PushNotificationIOS.removeAllDeliveredNotifications();
    },
  };
}
