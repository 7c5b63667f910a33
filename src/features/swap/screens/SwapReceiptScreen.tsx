import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, ReceiptScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatRate } from '../../../utils/money';

export function SwapReceiptScreen({ route }: StackScreenProps<'SwapReceipt'>) {
  const { t } = useTranslation('swap');
  const { swap } = route.params;
  return (
    <ReceiptScreen
      headline={t('receipt.headline', { currency: swap.toCurrency })}
      amount={swap.buyAmount}
      currency={swap.toCurrency}
      receipt={swap}
    >
      <MoneyRow
        label={t('receipt.sold')}
        amount={swap.sellAmount}
        currency={swap.fromCurrency}
      />
      <DetailRow
        label={t('rate')}
        value={formatRate(swap.rate, swap.fromCurrency, swap.toCurrency)}
      />
    </ReceiptScreen>
  );
}
