import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, RowGroup } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import {
  countDecimalPlaces,
  formatMoney,
  formatRate,
} from '../../../utils/money';
import { isVoided } from '../transactionAmounts';
import type { Purchase, TransactionDetail } from '../types';
import { CategoryRow } from './CategoryRow';
import { DescriptorRow, LocationRow } from './MerchantRows';
import { StatusRow } from './StatusRow';
import { WalletAmountRow } from './WalletAmountRow';

interface PurchaseRowsProps {
  transaction: TransactionDetail;
  purchase: Purchase;
  tripRow: ReactNode;
}

/** Quotes the larger unit first: "1 AUD = 12,645 IDR" instead of "1 IDR = 0.000079 AUD". */
function formatPurchaseRate(audPerUnit: string, currency: string): string {
  const rate = Big(audPerUnit);
  return rate.gt(0) && rate.lt(1)
    ? formatRate(Big(1).div(rate), HOME_CURRENCY, currency)
    : formatRate(rate, currency, HOME_CURRENCY);
}

export function PurchaseRows({
  transaction,
  purchase,
  tripRow,
}: PurchaseRowsProps) {
  const { t } = useTranslation(['transactionDetail', 'common']);
  const { rate } = transaction;
  const localCurrency = transaction.localCurrency ?? transaction.currency;
  const isCharged = !isVoided(transaction);
  const hasOperatorFee = Big(purchase.operatorFee).gt(0);
  const merchantRefund = Big(purchase.refundedAmount).minus(
    purchase.disputeCreditAmount
  );
  const firstWalletLabel = t(
    Big(purchase.capturedAmount).gt(0) ? 'rows.paidFrom' : 'rows.heldFrom'
  );

  return (
    <RowGroup>
      <StatusRow transaction={transaction} />
      <CategoryRow
        transaction={transaction}
        isEditable={transaction.isCategoryEditable}
      />
      {tripRow}
      <LocationRow
        transaction={transaction}
        isOnline={purchase.paymentChannel === 'online'}
      />
      {purchase.paidFrom.map(({ amount, currency }, index) => (
        <WalletAmountRow
          key={index}
          label={index === 0 ? firstWalletLabel : t('rows.alsoPaidFrom')}
          amount={amount}
          currency={currency}
        />
      ))}
      {isCharged && rate !== null && localCurrency !== HOME_CURRENCY && (
        <DetailRow
          label={t('rows.rate')}
          value={formatPurchaseRate(rate, localCurrency)}
        />
      )}
      {isCharged && hasOperatorFee && (
        <DetailRow
          label={t('rows.operatorFee')}
          value={t('includedAmount', {
            amount: formatMoney(purchase.operatorFee, localCurrency),
          })}
        />
      )}
      {isCharged && (
        <MoneyRow
          label={t(hasOperatorFee ? 'rows.ownFee' : 'common:receipt.fee')}
          amount="0"
        />
      )}
      {merchantRefund.gt(0) && (
        <MoneyRow
          label={t('rows.refunded')}
          amount={merchantRefund.toFixed(
            countDecimalPlaces(purchase.refundedAmount)
          )}
          currency={localCurrency}
          color="success"
        />
      )}
      {Big(purchase.disputeCreditAmount).gt(0) && (
        <MoneyRow
          label={t('rows.disputeCredit')}
          amount={purchase.disputeCreditAmount}
          currency={localCurrency}
          color="success"
        />
      )}
      <DescriptorRow transaction={transaction} />
    </RowGroup>
  );
}
