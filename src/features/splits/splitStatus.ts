import Big from 'big.js';
import { i18n } from '../../i18n';
import type { ColorName } from '../../theme';
import { formatMoney } from '../../utils/money';
import type { Split } from './types';

interface SplitStatus {
  label: string;
  color: ColorName;
}

export function describePeople({ shares }: Split): string {
  const count = shares.filter(({ state }) => state !== 'cancelled').length;
  return i18n.t('splits:people', { count });
}

export function getSplitStatus(split: Split): SplitStatus {
  if (split.isMine && Big(split.repaymentDue).gt(0)) {
    const amount = formatMoney(split.repaymentDue, split.currency);
    return {
      label: i18n.t('splits:amountToRepay', { amount }),
      color: 'warning',
    };
  }
  if (Big(split.total).eq(0)) {
    return {
      label: i18n.t('splits:splitStates.refunded'),
      color: 'text-muted',
    };
  }
  if (split.state === 'open') {
    const amount = formatMoney(split.outstandingAmount, split.currency);
    return { label: i18n.t('splits:amountToGo', { amount }), color: 'warning' };
  }
  return Big(split.paidAmount).eq(split.total) && Big(split.repaymentDue).eq(0)
    ? { label: i18n.t('splits:detail.fullyCovered'), color: 'success' }
    : {
        label: i18n.t(`splits:splitStates.${split.state}`),
        color: 'text-muted',
      };
}
