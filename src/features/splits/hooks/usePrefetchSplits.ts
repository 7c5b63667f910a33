import { STALE_TIMES_MS } from '../../../api';
import {
  useOwnedSplits,
  useShareRequests,
  useSplitSummary,
} from './useSplitQueries';

/** Stores each list that contains an open debt, so that it is available offline. */
export function usePrefetchSplits(): void {
  const { owedByMe = [], owedToMe = [] } = useSplitSummary().data ?? {};
  const staleTime = STALE_TIMES_MS.day;
  useShareRequests({ isEnabled: owedByMe.length > 0, staleTime });
  useOwnedSplits({ isEnabled: owedToMe.length > 0, staleTime });
}
