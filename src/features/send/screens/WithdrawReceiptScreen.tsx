import { useTranslation } from 'react-i18next';
import { DetailRow, ReceiptScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { PayoutReviewNotice } from '../components/PayoutReviewNotice';
import { WithdrawalAccountRows } from '../components/WithdrawalAccountRows';

export function WithdrawReceiptScreen({
  route,
}: StackScreenProps<'WithdrawReceipt'>) {
  const { t } = useTranslation(['withdraw', 'send']);
  const { withdrawal } = route.params;
  const { amount, arrivesOn, bankDetails, reviewReason, swaps } = withdrawal;

  return (
    <ReceiptScreen
      headline={t(reviewReason ? 'receipt.inReview' : 'receipt.pending')}
      amount={amount}
      currency={HOME_CURRENCY}
      receipt={withdrawal}
      isPending
      suggestion={reviewReason && <PayoutReviewNotice reason={reviewReason} />}
    >
      <WithdrawalAccountRows arrivesOn={arrivesOn} {...bankDetails} />
      {swaps.map((swap) => (
        <DetailRow
          key={swap.transactionId}
          label={t('send:receipt.swap')}
          value={t('send:funding.swapAmounts', {
            sellAmount: formatMoney(swap.sellAmount, swap.fromCurrency),
            buyAmount: formatMoney(swap.buyAmount, swap.toCurrency),
          })}
        />
      ))}
    </ReceiptScreen>
  );
}
