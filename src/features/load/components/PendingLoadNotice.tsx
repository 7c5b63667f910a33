import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import type { LoadLimits } from '../hooks/useLoadLimits';

interface PendingLoadNoticeProps {
  limits: LoadLimits;
}

export function PendingLoadNotice({ limits }: PendingLoadNoticeProps) {
  const { t } = useTranslation('load');
  const title = t('pending.title', {
    count: limits.pendingCount,
    amount: formatMoney(limits.pendingAmount, HOME_CURRENCY),
  });
  useAnnouncement(title);
  return (
    <Notice color="warning" title={title} message={t('pending.message')} />
  );
}
