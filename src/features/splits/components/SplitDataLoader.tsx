import {
  useOwnedSplits,
  useShareRequests,
  useSplitSummary,
} from '../hooks/useSplitQueries';

/** Prefetches each list that contains an open debt, so that it is available offline. */
export function SplitDataLoader() {
  const { owedByMe = [], owedToMe = [] } = useSplitSummary().data ?? {};
  useShareRequests({ isEnabled: owedByMe.length > 0 });
  useOwnedSplits({ isEnabled: owedToMe.length > 0 });
  return null;
}
