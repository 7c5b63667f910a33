import {
  queryOptions,
  usePrefetchQuery,
  useQuery,
} from '@tanstack/react-query';
import {
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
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
  const { data } = useQuery({
    ...buildQueryOptions(useApi()),
    staleTime: STALE_TIMES_MS.day,
  });
  return data?.messageLimits;
}

/** Stores the contact details in advance, so that a user with no mobile data can still call. */
export function usePrefetchSupportContact(): void {
  usePrefetchQuery(buildQueryOptions(useApi()));
}
