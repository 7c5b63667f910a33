import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { DetailRow, MoneyRow } from '../../../components';
import { formatMoney, formatRate } from '../../../utils/money';

interface PaymentReceiptRowsProps {
  payment: Schemas['Payment'];
}

/** A receipt's rows for the swap that funded `payment`, or else for the wallet's new balance. */
export function PaymentReceiptRows({
  payment: { swap, newBalance, currency },
}: PaymentReceiptRowsProps) {
  const { t } = useTranslation(['send', 'swap']);
  if (!swap) {
    return (
      <MoneyRow
        label={t('receipt.newBalance')}
        amount={newBalance}
        currency={currency}
      />
    );
  }
  return (
    <>
      <DetailRow
        label={t('receipt.swap')}
        value={t('funding.swapAmounts', {
          sellAmount: formatMoney(swap.sellAmount, swap.fromCurrency),
          buyAmount: formatMoney(swap.buyAmount, swap.toCurrency),
        })}
      />
      <DetailRow
        label={t('swap:rate')}
        value={formatRate(swap.rate, swap.fromCurrency, swap.toCurrency)}
      />
    </>
  );
}
