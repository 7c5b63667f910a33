import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
  useIsOffline,
} from '../../../api';
import type { ApiClient } from '../../../api';
import { useAppState } from '../../../hooks';

function buildRatesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.rates,
    queryFn: () => unwrapResponse(api.GET('/rates')),
    meta: PERSISTED,
  });
}

/** The latest rate of every spendable currency except AUD. */
export function useRates() {
  return useQuery(buildRatesQuery(useApi()));
}

/**
 * Stores the rates at launch, on reconnection and on return to the foreground. Unlike
 * `useRates`, it does not download the whole table again after every account event.
 */
export function usePrefetchRates(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isInBackground = useAppState() === 'background';

  useEffect(() => {
    if (!isOffline && !isInBackground) {
      // A failure leaves the stored rates in place.
      queryClient.query(buildRatesQuery(api)).catch(() => null);
    }
  }, [api, isInBackground, isOffline, queryClient]);
}
