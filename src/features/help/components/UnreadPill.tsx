import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';

interface UnreadPillProps {
  unreadCount: number;
}

export function UnreadPill({ unreadCount }: UnreadPillProps) {
  const { t } = useTranslation('messages');
  return (
    unreadCount > 0 && (
      <Pill label={t('unread', { unreadCount })} color="accent" />
    )
  );
}
