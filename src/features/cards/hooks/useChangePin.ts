import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { useStepUp } from '../../device-auth';

export function useChangePin(cardId: string) {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (pin: string) =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.PUT('/cards/{id}/pin', {
            params: { path: { id: cardId } },
            body: { pin, stepUpProof },
          })
        )
      ),
  });
}
