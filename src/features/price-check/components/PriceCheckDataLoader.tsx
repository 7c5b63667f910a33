import { useCards } from '../../cards';
import { useCashbackSummary } from '../../cashback';
import { usePrefetchRates } from '../../rates';
import { useWallets } from '../../wallets';
import { usePriceCurrency } from '../hooks/usePriceCurrency';

/** Keeps everything that Price check reads on the phone, so that its first use can be offline. */
export function PriceCheckDataLoader() {
  usePrefetchRates();
  useWallets();
  useCards();
  useCashbackSummary();
  usePriceCurrency();
  return null;
}
