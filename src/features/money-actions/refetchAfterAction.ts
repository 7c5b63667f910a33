import type { QueryClient } from '@tanstack/react-query';
import { invalidateResources, queryKeys } from '../../api';
import type { Resource } from '../../api';

const MONEY_ACTION_RESOURCES: Resource[] = [
  'funding_cards',
  'groups',
  'ledger',
  'payees',
  'rate_targets',
  'splits',
];

/** Refetches the unresolved actions, and everything that a money action can change. */
export function refetchAfterAction(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: queryKeys.unresolvedActions });
  invalidateResources(queryClient, MONEY_ACTION_RESOURCES);
}
