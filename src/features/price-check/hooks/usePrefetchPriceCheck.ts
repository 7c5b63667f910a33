import { STALE_TIMES_MS } from '../../../api';
import { useCards } from '../../cards';
import { useRates } from '../../rates';
import { usePriceCurrency } from './usePriceCurrency';

/** Stores what Price check reads and Home does not, so that its first use can be offline. */
export function usePrefetchPriceCheck(): void {
  useRates(STALE_TIMES_MS.hour);
  useCards();
  usePriceCurrency();
}
