import type { ReactNode } from 'react';
import { isVoided } from '../transactionAmounts';
import type { TransactionDetail } from '../types';
import { CashbackPanel } from './CashbackPanel';
import { DccNotice } from './DccNotice';
import { DeclinePanel } from './DeclinePanel';
import { DisputeNotice } from './DisputeNotice';
import { FundingSwaps } from './FundingSwaps';
import { PurchaseRows } from './PurchaseRows';
import { ReceiptRows } from './ReceiptRows';
import { RelatedLink } from './RelatedLink';
import { StateNotice } from './StateNotice';
import { SwapRows } from './SwapRows';
import { TransferRows } from './TransferRows';

interface TransactionPanelsProps {
  transaction: TransactionDetail;
  tripRow: ReactNode;
}

export function TransactionPanels({
  transaction,
  tripRow,
}: TransactionPanelsProps) {
  const { cardId, cashback, declineReason, isDcc, purchase } = transaction;
  const isSwap = transaction.kind === 'swap';

  return (
    <>
      {declineReason !== null && cardId !== null && (
        <DeclinePanel
          transaction={transaction}
          reason={declineReason}
          cardId={cardId}
        />
      )}
      {purchase?.dispute && <DisputeNotice dispute={purchase.dispute} />}
      <StateNotice transaction={transaction} />
      {isDcc && cardId !== null && !isVoided(transaction) && (
        <DccNotice cardId={cardId} />
      )}
      {cashback && <CashbackPanel cashback={cashback} />}

      {purchase && (
        <PurchaseRows transaction={transaction} purchase={purchase} />
      )}
      {isSwap && <SwapRows transaction={transaction} />}
      {!purchase && !isSwap && <TransferRows transaction={transaction} />}

      {purchase && <FundingSwaps swaps={purchase.fundingSwaps} />}
      {purchase && tripRow}
      <RelatedLink transaction={transaction} />
      <ReceiptRows transaction={transaction} />
    </>
  );
}
