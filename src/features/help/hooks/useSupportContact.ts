import {
  queryOptions,
  usePrefetchQuery,
  useQuery,
} from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { ApiClient } from '../../../api';

function buildQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.supportContact,
    queryFn: () => unwrapResponse(api.GET('/support')),
    meta: PERSISTED,
  });
}

export function useSupportContact() {
  return useQuery(buildQueryOptions(useApi()));
}

export function useMessageLimits() {
  return useSupportContact().data?.messageLimits;
}

/** Stores the contact details in advance, so that a user with no mobile data can still call. */
export function usePrefetchSupportContact(): void {
  usePrefetchQuery(buildQueryOptions(useApi()));
}
