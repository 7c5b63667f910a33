import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Section } from '../../../components';
import { useHasUnread, useMarkAllRead } from '../hooks/useNotifications';

export function InboxToolbar() {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const hasUnread = useHasUnread();
  const markAllRead = useMarkAllRead();
  const markAllReadAction = {
    label: t('inbox.markAllRead'),
    spokenLabel: t('inbox.markAllRead'),
    isDisabled: isOffline || markAllRead.isPending,
    onPress: markAllRead.mutate,
  };

  return (
    <Section
      title={t('inbox.latest')}
      action={hasUnread ? markAllReadAction : undefined}
    />
  );
}
