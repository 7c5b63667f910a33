import type { Schemas, WalletCurrency } from '../../api';

export interface CurrencyPair {
  fromCurrency: WalletCurrency;
  toCurrency: WalletCurrency;
}

export type CurrencyRate = Schemas['CurrencyRate'];

export type RateHistory = Schemas['RateHistory'];
