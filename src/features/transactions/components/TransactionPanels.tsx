import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { hasNotableTimeline } from '../purchaseTimeline';
import { isVoided } from '../transactionAmounts';
import type { TransactionDetail } from '../types';
import { ChargebackNotice } from './ChargebackNotice';
import { AnnotationPanel } from './annotations/AnnotationPanel';
import { CashbackRow, NoCashbackRow } from './CashbackRow';
import { DccNotice } from './DccNotice';
import { DeclinePanel } from './DeclinePanel';
import { DisputeNotice } from './DisputeNotice';
import { FundingSwaps } from './FundingSwaps';
import { PayoutNotice } from './PayoutNotice';
import { PurchaseNotice } from './PurchaseNotice';
import { PurchaseRows } from './PurchaseRows';
import { PurchaseTimeline } from './PurchaseTimeline';
import { ReceiptRows } from './ReceiptRows';
import { RefundNotice } from './RefundNotice';
import { RelatedLink } from './RelatedLink';
import { SwapRows } from './SwapRows';
import { TransferRows } from './TransferRows';

type Panel = ComponentType<{ transaction: TransactionDetail }>;

/** Each says where the money is while it is held or in transit, and after it has come back. */
const STATE_NOTICES: Record<TransactionDetail['kind'], Panel | null> = {
  card_purchase: PurchaseNotice,
  refund: RefundNotice,
  send: PayoutNotice,
  load: ChargebackNotice,
  swap: null,
  receive: null,
  split_payment: null,
  cashback: null,
};

interface TransactionPanelsProps {
  transaction: TransactionDetail;
  tripRow: ReactNode;
}

export function TransactionPanels({
  transaction,
  tripRow,
}: TransactionPanelsProps) {
  const { t } = useTranslation('transactionDetail');
  const navigation = useNavigation();
  const { card, cashback, declineReason, isDcc, purchase } = transaction;
  const dispute = purchase?.dispute;
  const noCashbackReason = purchase?.noCashbackReason;
  const isSwap = transaction.kind === 'swap';
  const StateNotice = STATE_NOTICES[transaction.kind];

  return (
    <>
      {declineReason !== null && card !== null && (
        <DeclinePanel
          transaction={transaction}
          reason={declineReason}
          card={card}
        />
      )}
      {dispute && (
        <DisputeNotice
          dispute={dispute}
          onOpen={() =>
            navigation.navigate('Dispute', { disputeId: dispute.id })
          }
        />
      )}
      {StateNotice && <StateNotice transaction={transaction} />}
      {purchase?.isPartiallyApproved && !isVoided(transaction) && (
        <Notice
          color="warning"
          title={t('partialApproval.title')}
          message={t('partialApproval.message')}
        />
      )}
      {isDcc && card !== null && !isVoided(transaction) && (
        <DccNotice cardId={card.id} />
      )}
      {purchase && hasNotableTimeline(purchase) && (
        <PurchaseTimeline
          purchase={purchase}
          localCurrency={transaction.localCurrency ?? transaction.currency}
        />
      )}
      <AnnotationPanel
        subject={{ type: 'transaction', id: transaction.id }}
        annotation={transaction.annotation}
        footerRow={
          cashback ? (
            <CashbackRow cashback={cashback} />
          ) : (
            noCashbackReason && <NoCashbackRow reason={noCashbackReason} />
          )
        }
      />

      {purchase && (
        <PurchaseRows
          transaction={transaction}
          purchase={purchase}
          tripRow={tripRow}
        />
      )}
      {isSwap && <SwapRows transaction={transaction} />}
      {!purchase && !isSwap && (
        <TransferRows transaction={transaction} tripRow={tripRow} />
      )}

      {purchase && <FundingSwaps swaps={purchase.fundingSwaps} />}
      <RelatedLink transaction={transaction} />
      <ReceiptRows transaction={transaction} />
    </>
  );
}
