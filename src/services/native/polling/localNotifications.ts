import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import type { PushPermission } from '../../types';

const ANDROID_13_API_LEVEL = 33;
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

export async function getPermission(): Promise<PushPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports an undecided permission as denied, and has no prompt before version 13.
  const canPrompt =
    Number(Platform.Version) >= ANDROID_13_API_LEVEL &&
    (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) === null;
  return canPrompt ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

/** The library parses a title and a body as HTML, and both can contain other users' text. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export async function displayNotification({
  id,
  category,
  title,
  body,
  createdAt,
}: Schemas['Notification']): Promise<void> {
  const channelId = await notifee.createChannel({
    id: category,
    name: i18n.t(`categories.${category}.title`, { ns: 'notifications' }),
    importance:
      category === 'security'
        ? AndroidImportance.HIGH
        : AndroidImportance.DEFAULT,
  });
  await notifee.displayNotification({
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      timestamp: Date.parse(createdAt),
      showTimestamp: true,
      onlyAlertOnce: true,
      // With the phone's default settings, a lock screen shows the text of a PRIVATE notification.
      visibility: AndroidVisibility.SECRET,
    },
  });
}
