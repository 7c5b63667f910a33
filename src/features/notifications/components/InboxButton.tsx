import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useHasUnread } from '../hooks/useNotifications';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const hasUnread = useHasUnread();
  return (
    <IconButton
      icon={Bell}
      label={t(hasUnread ? 'inbox.buttonWithUnread' : 'inbox.title')}
      hasBadge={hasUnread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
