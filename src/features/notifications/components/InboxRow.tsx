import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconBadge, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { formatRecentTime, formatTime } from '../../../utils/dates';
import { getNotificationBadge } from '../notificationBadges';
import type { Notification } from '../types';

interface InboxRowProps {
  notification: Notification;
  onPress: () => void;
}

export function InboxRow({ notification, onPress }: InboxRowProps) {
  const { t } = useTranslation('notifications');
  const { tw } = useTheme();
  const { title, body, readAt, createdAt } = notification;
  const isUnread = readAt === null;

  return (
    <Touchable
      aria-label={t(isUnread ? 'inbox.unreadItem' : 'inbox.readItem', {
        title,
        body,
        time: formatRecentTime(createdAt),
      })}
      onPress={onPress}
      style={tw`flex-row items-start gap-3 py-3`}
    >
      <IconBadge {...getNotificationBadge(notification)} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="text-muted">
          {body}
        </AppText>
        <AppText variant="caption" color={isUnread ? 'accent' : 'text-muted'}>
          {formatTime(createdAt)}
        </AppText>
      </View>
      <View
        style={tw.style('mt-2 size-2 rounded-full', isUnread && 'bg-accent')}
      />
    </Touchable>
  );
}
