import {
  useOwnedSplits,
  useShareRequests,
  useSplitSummary,
} from '../hooks/useSplitQueries';

/** Stores each list while it contains an open debt, so that its first use can be offline. */
export function SplitDataLoader() {
  const { owedByMe = [], owedToMe = [] } = useSplitSummary().data ?? {};
  useShareRequests({ isEnabled: owedByMe.length > 0 });
  useOwnedSplits({ isEnabled: owedToMe.length > 0 });
  return null;
}
