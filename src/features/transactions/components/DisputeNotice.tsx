import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import type { Dispute } from '../types';

const STATE_COLORS = {
  open: 'accent',
  upheld: 'success',
  rejected: 'warning',
} as const;

interface DisputeNoticeProps {
  dispute: Dispute;
  onOpen?: () => void;
}

function getStatusName({ creditedAmount, reason, state }: Dispute) {
  if (state !== 'upheld' || Big(creditedAmount).gt(0)) {
    return state;
  }
  return reason === 'hold_not_released' ? 'released' : 'repaid';
}

export function DisputeNotice({ dispute, onOpen }: DisputeNoticeProps) {
  const { t } = useTranslation('disputes', { keyPrefix: 'status' });
  const { creditedAmount, localCurrency, nextUpdateOn, state } = dispute;
  const statusName = getStatusName(dispute);
  const sentences = [
    statusName === 'upheld'
      ? t('upheld.message', {
          amount: formatMoney(creditedAmount, localCurrency),
        })
      : t(`${statusName}.message`, {
          date: formatShortDate(dispute.createdAt),
        }),
    state === 'open' &&
      nextUpdateOn &&
      t('nextUpdate', { date: formatShortDate(nextUpdateOn) }),
    dispute.resolutionNote,
  ];

  return (
    <Notice
      color={STATE_COLORS[state]}
      title={t(`${statusName}.title`)}
      message={sentences.filter(Boolean).join(' ')}
      action={onOpen && { label: t('openReport'), onPress: onOpen }}
    />
  );
}
