import type { Schemas } from '../../api';

export type Transaction = Schemas['Transaction'];

export type MerchantCategory = NonNullable<Transaction['merchantCategory']>;
