import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useStepUp } from '../../device-auth';
import type { ContactDetail } from '../contactDetails';

export function useChangeAddress() {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (address: Schemas['Address']) =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.PUT('/me/address', { body: { address, stepUpProof } })
        )
      ),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
  });
}

/** Requests a one-time code for the new email or mobile number. */
export function useRequestContactChange() {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: ({ contactKind, ...fields }: ContactDetail) =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.POST(`/me/${contactKind}/change`, {
            body: { ...fields, stepUpProof },
          })
        )
      ),
  });
}

export function useRequestMobileCode() {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/me/mobile/code')),
  });
}

export function useConfirmContact(contactKind: 'email' | 'mobile') {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SubmitCodeRequest']) =>
      unwrapResponse(api.POST(`/me/${contactKind}/confirm`, { body })),
    onSuccess(user) {
      queryClient.setQueryData(queryKeys.currentUser, user);
      // Confirming a mobile number also links the share requests that were sent to it.
      invalidateResources(queryClient, ['splits']);
    },
  });
}
