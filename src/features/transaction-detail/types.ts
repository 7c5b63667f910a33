import type { Schemas } from '../../api';

export type TransactionDetail = Schemas['TransactionDetail'];

export type DeclineReason = NonNullable<TransactionDetail['declineReason']>;
