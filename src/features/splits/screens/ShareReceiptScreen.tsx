import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, ReceiptScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatRate } from '../../../utils/money';

export function ShareReceiptScreen({
  route,
}: StackScreenProps<'ShareReceipt'>) {
  const { t } = useTranslation(['splits', 'send', 'swap']);
  const { share, payment, swap } = route.params.sharePayment;

  return (
    <ReceiptScreen
      headline={t('pay.receiptHeadline', { name: share.ownerName })}
      amount={payment.amount}
      currency={payment.currency}
      receipt={payment}
    >
      <DetailRow label={t('pay.purpose')} value={share.title} />
      {swap ? (
        <>
          <MoneyRow
            label={t('swap:receipt.sold')}
            amount={swap.sellAmount}
            currency={swap.fromCurrency}
          />
          <DetailRow
            label={t('swap:rate')}
            value={formatRate(swap.rate, swap.fromCurrency, swap.toCurrency)}
          />
        </>
      ) : (
        <MoneyRow
          label={t('send:receipt.newBalance')}
          amount={payment.newBalance}
          currency={payment.currency}
        />
      )}
    </ReceiptScreen>
  );
}
