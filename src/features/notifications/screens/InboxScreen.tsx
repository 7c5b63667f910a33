import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listPageResults } from '../../../api';
import {
  DayGroupItem,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { InboxRow } from '../components/InboxRow';
import { InboxToolbar } from '../components/InboxToolbar';
import { PushPermissionPrompt } from '../components/PushPermissionPrompt';
import { useMarkSeen } from '../hooks/useMarkSeen';
import { useNotifications } from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';

export function InboxScreen({ navigation }: StackScreenProps<'Inbox'>) {
  const { t } = useTranslation('notifications');
  const { tw } = useTheme();
  const notificationsQuery = useNotifications();
  const openNotification = useOpenNotification();
  const hasItems = listPageResults(notificationsQuery.data).length > 0;
  const markSeen = useMarkSeen();

  useEffect(
    () => markSeen(listPageResults(notificationsQuery.data)),
    [markSeen, notificationsQuery.data]
  );

  const header = (
    <View style={tw`gap-2`}>
      <PushPermissionPrompt />
      <InboxToolbar />
    </View>
  );
  const emptyState = (
    <View style={tw`gap-3`}>
      <EmptyState
        icon={Bell}
        title={t('inbox.empty.title')}
        message={t('inbox.empty.message')}
      />
      <PushPermissionPrompt />
    </View>
  );

  return (
    <Screen
      title={t('inbox.title')}
      headerAction={
        <IconButton
          icon={Settings}
          label={t('inbox.openPreferences')}
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
      }
      query={notificationsQuery}
      isScrollable={false}
    >
      <PagedList
        query={notificationsQuery}
        header={hasItems ? header : undefined}
        emptyState={emptyState}
        renderItem={(notification, neighbours) => (
          <DayGroupItem {...neighbours} item={notification}>
            <InboxRow
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </DayGroupItem>
        )}
      />
    </Screen>
  );
}
