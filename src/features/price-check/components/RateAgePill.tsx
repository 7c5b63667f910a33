import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { useMinutesSince } from '../../../hooks';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

interface RateAgePillProps {
  publishedAt: string;
}

export function RateAgePill({ publishedAt }: RateAgePillProps) {
  const { t } = useTranslation('priceCheck');
  const ageMinutes = useMinutesSince(Date.parse(publishedAt));

  if (ageMinutes >= MINUTES_PER_DAY) {
    const count = Math.floor(ageMinutes / MINUTES_PER_DAY);
    return <Pill color="warning" label={t('rateAge.days', { count })} />;
  }
  if (ageMinutes >= MINUTES_PER_HOUR) {
    const count = Math.floor(ageMinutes / MINUTES_PER_HOUR);
    return <Pill color="accent" label={t('rateAge.hours', { count })} />;
  }
  return (
    <Pill
      color="accent"
      label={
        ageMinutes > 0
          ? t('rateAge.minutes', { count: ageMinutes })
          : t('rateAge.now')
      }
    />
  );
}
