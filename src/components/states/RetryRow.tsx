import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../buttons/TextButton';
import { IconBadge } from '../graphics/IconBadge';
import { ListRow } from '../lists/ListRow';

interface RetryRowProps {
  title: string;
  onRetry: () => void;
}

/** The error state of content that is too minor for QueryContent's panel. */
export function RetryRow({ title, onRetry }: RetryRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      leading={<IconBadge icon={CloudOff} color="warning" />}
      trailing={<TextButton label={t('actions.retry')} onPress={onRetry} />}
    />
  );
}
