import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BankAccountRows,
  DetailRow,
  MoneyRow,
  RowGroup,
} from '../../../components';
import { affectsBalance, isCredit } from '../transactionAmounts';
import { getDisplayKind } from '../transactionKinds';
import type { TransactionDetail } from '../types';
import { CategoryRow } from './CategoryRow';
import { DescriptorRow } from './MerchantRows';
import { StatusRow } from './StatusRow';
import { WalletAmountRow } from './WalletAmountRow';

interface TransferRowsProps {
  transaction: TransactionDetail;
  tripRow: ReactNode;
}

function getWalletRowName(transaction: TransactionDetail) {
  const { kind, state } = transaction;
  if (isCredit(transaction)) {
    return 'addedTo';
  }
  if (kind === 'refund' || kind === 'load') {
    return 'takenFrom';
  }
  return kind === 'card_purchase' && state === 'pending'
    ? 'heldFrom'
    : 'paidFrom';
}

/** The details of any transaction except a swap and a purchase's main row. */
export function TransferRows({ transaction, tripRow }: TransferRowsProps) {
  const { t } = useTranslation(['transactionDetail', 'transactions', 'common']);
  const { bankDetails, isCategoryEditable, reference } = transaction;
  const counterpartyName =
    bankDetails?.accountName ?? transaction.counterpartyName;
  const isIncoming = isCredit(transaction);

  return (
    <RowGroup>
      <StatusRow transaction={transaction} />
      <DetailRow
        label={t('rows.kind')}
        value={t(`transactions:kinds.${getDisplayKind(transaction)}`)}
      />
      {isCategoryEditable && (
        <CategoryRow transaction={transaction} isEditable />
      )}
      {transaction.annotation.isSpending && tripRow}
      {counterpartyName !== null && (
        <DetailRow
          label={t(isIncoming ? 'rows.sender' : 'rows.recipient')}
          value={counterpartyName}
        />
      )}
      {bankDetails && <BankAccountRows {...bankDetails} />}
      {/* A load's reference is already its title. */}
      {reference !== null && transaction.kind !== 'load' && (
        <DetailRow label={t('rows.reference')} value={reference} />
      )}
      {affectsBalance(transaction) && (
        <>
          <WalletAmountRow
            label={t(`rows.${getWalletRowName(transaction)}`)}
            amount={transaction.amount}
            currency={transaction.currency}
          />
          <MoneyRow label={t('common:receipt.fee')} amount="0" />
        </>
      )}
      <DescriptorRow transaction={transaction} />
    </RowGroup>
  );
}
