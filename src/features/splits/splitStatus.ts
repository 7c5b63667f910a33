import Big from 'big.js';
import { i18n } from '../../i18n';
import type { ColorName } from '../../theme';
import { formatMoney } from '../../utils/money';
import type { Split } from './types';

interface SplitStatus {
  label: string;
  color: ColorName;
}

export function getSplitStatus(split: Split): SplitStatus {
  if (split.state === 'open') {
    const amount = formatMoney(split.outstandingAmount, split.currency);
    return { label: i18n.t('splits:amountToGo', { amount }), color: 'warning' };
  }
  return Big(split.paidAmount).eq(split.total)
    ? { label: i18n.t('splits:detail.fullyCovered'), color: 'success' }
    : {
        label: i18n.t(`splits:splitStates.${split.state}`),
        color: 'text-muted',
      };
}
