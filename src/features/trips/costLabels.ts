import Big from 'big.js';
import { i18n } from '../../i18n';
import { formatMoney } from '../../utils/money';
import { getCategoryName } from '../transactions';
import type { Cost } from './types';

const t = i18n.getFixedT(null, 'tripCosts', 'rows');

export function isDeposit({ depositAUD }: Cost): boolean {
  return Big(depositAUD).gt(0);
}

/** Returns the user's part of the price, whether it is charged or on hold. */
export function getOwnAmountAUD({ costAUD, depositAUD }: Cost): Big {
  return Big(costAUD).plus(depositAUD);
}

/** Says why the amount of `cost` differs from its price, or else names its category. */
export function getCostSubtitle(cost: Cost): string {
  const { category, source } = cost;
  const price = formatMoney(cost.localAmount, cost.currency);
  if (Big(cost.localAmount).eq(0)) {
    return t('refunded');
  }
  if (isDeposit(cost)) {
    return t(Big(cost.costAUD).gt(0) ? 'partDeposit' : 'deposit');
  }
  if (cost.isShared) {
    return t('share', { price });
  }
  if (category !== 'cash') {
    return getCategoryName(category);
  }
  if (source === 'cash_count') {
    return t('notSpent', { price });
  }
  return Big(cost.costAUD).eq(cost.priceAUD)
    ? t('withdrawal')
    : t('withdrawalRest', { price });
}
