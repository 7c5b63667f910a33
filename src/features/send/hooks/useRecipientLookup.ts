import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { ApiClient } from '../../../api';

function lookUpRecipient(api: ApiClient, mobile: string) {
  return unwrapResponse(api.POST('/recipient-lookups', { body: { mobile } }));
}

/** Looks up a number when the user chooses it. */
export function useRecipientLookup() {
  const api = useApi();
  return useMutation({
    mutationFn: (mobile: string) => lookUpRecipient(api, mobile),
  });
}

/** Looks up `mobile` once per screen, so that the payee cannot change while it is shown. */
export function useRecipient(mobile: string, isEnabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.recipient(mobile),
    queryFn: () => lookUpRecipient(api, mobile),
    enabled: isEnabled,
    staleTime: 'static',
    gcTime: 0,
  });
}
