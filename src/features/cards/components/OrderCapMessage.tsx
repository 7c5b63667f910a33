import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StatusMessage } from '../../../components';
import { formatRecentTime } from '../../../utils/dates';

interface OrderCapMessageProps {
  nextOrderAt: string;
}

export function OrderCapMessage({ nextOrderAt }: OrderCapMessageProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'order' });
  return (
    <StatusMessage
      icon={CalendarClock}
      color="warning"
      title={t('capTitle')}
      message={t('capMessage', { time: formatRecentTime(nextOrderAt) })}
    />
  );
}
