import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useStepUp } from '../../device-auth';

export function useOrderPhysicalCard() {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (address: Schemas['AddressRequest']) =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.POST('/cards/physical', { body: { address, stepUpProof } })
        )
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.cards }),
  });
}
