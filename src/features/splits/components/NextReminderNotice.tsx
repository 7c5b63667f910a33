import { min } from 'date-fns/min';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatRecentTime } from '../../../utils/dates';
import type { Share } from '../types';

interface NextReminderNoticeProps {
  shares: Share[];
}

/** Says when the first of `shares` can be reminded again, if any has to wait. */
export function NextReminderNotice({ shares }: NextReminderNoticeProps) {
  const { t } = useTranslation('splits');
  const timestamps = shares.flatMap((share) => share.nextReminderAt ?? []);
  if (timestamps.length === 0) {
    return null;
  }
  const time = formatRecentTime(min(timestamps));
  return <Notice message={t('remind.availableAt', { time })} />;
}
