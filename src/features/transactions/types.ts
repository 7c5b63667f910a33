import type { CursorPage, Schemas } from '../../api';

export type { AnnotationSubject } from '../../navigation/routes';

export type Transaction = Schemas['Transaction'];

export type DayTotal = Schemas['HistoryDayTotal'];

/** Home's stored rows can be part of a day, so their page has no totals. */
export type TransactionPage = CursorPage<Transaction> & {
  dayTotals?: DayTotal[];
};

export type MerchantCategory = NonNullable<Transaction['merchantCategory']>;

export type TransactionDetail = Schemas['TransactionDetail'];

export type DeclineReason = NonNullable<TransactionDetail['declineReason']>;

export type Purchase = Schemas['Purchase'];

export type StepType = Schemas['TimelineStep']['type'];
export type Dispute = Schemas['Dispute'];
export type DisputeReason = Dispute['reason'];

export type Annotation = Schemas['Annotation'];
export type ReceiptFile = Schemas['ReceiptFile'];
