import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { useStepUp } from '../../device-auth';
import { CARD_CHANGE_KEY } from '../../notifications';

export function useChangePin(cardId: string) {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationKey: CARD_CHANGE_KEY,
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
