import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useStepUp } from '../../device-auth';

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
