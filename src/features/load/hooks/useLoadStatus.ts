import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  HOME_SECTION,
  fetchHomeSection,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';

export type LoadStatus = Schemas['LoadStatus'];

const POLL_INTERVAL_MS = 3_000;

/** The server reads an undecided challenge's outcome from the processor on each request. */
export function useLoadStatus(id: string, isPolling: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.load(id),
    queryFn: () =>
      unwrapResponse(api.GET('/loads/{id}', { params: { path: { id } } })),
    // A review can take days, and a live event reports its outcome.
    refetchInterval: ({ state }) =>
      isPolling && state.data?.status !== 'in_review' && POLL_INTERVAL_MS,
    // The user can approve in the bank's own app, so each return to Curlew refetches.
    staleTime: 0,
    gcTime: 0,
  });
}

/** Resolves to the load's status, which is `settled` if the bank had already approved it. */
export function useCancelLoad(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/loads/{id}/cancel', { params: { path: { id } } })
      ),
    // A fetch that started before the cancellation would overwrite its result.
    onMutate: () => queryClient.cancelQueries({ queryKey: queryKeys.load(id) }),
    onSuccess: (load) => queryClient.setQueryData(queryKeys.load(id), load),
  });
}

export function useChallengedLoads() {
  const api = useApi();
  return useQuery({
    ...HOME_SECTION,
    queryKey: queryKeys.challengedLoads,
    queryFn: ({ client }) => fetchHomeSection(api, client, 'challengedLoads'),
    meta: { ...HOME_SECTION.meta, isPersisted: false },
  });
}
