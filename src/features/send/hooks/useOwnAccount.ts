import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';

export function useOwnAccount() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.ownAccount,
    queryFn: () => unwrapResponse(api.GET('/payees/own')),
  });
}

export function useSetOwnAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SetOwnAccountRequest']) =>
      unwrapResponse(api.PUT('/payees/own', { body })),
    onSuccess(ownAccount) {
      queryClient.setQueryData(queryKeys.ownAccount, ownAccount);
      invalidateResources(queryClient, ['payees']);
    },
  });
}
