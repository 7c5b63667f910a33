import { HOME_CURRENCY } from '../../utils/currencies';
import { formatMoney } from '../../utils/money';

/** Formats an AUD amount with cents only if it has any, such as "$10,000". */
export function formatDollars(amount: string): string {
  return formatMoney(amount, HOME_CURRENCY).replace(/\.00$/, '');
}
