import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';
import { useStepUp } from '../../step-up';

export function useChangePin(cardId: string) {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (pin: string) =>
      sendWithStepUp((stepUpProof) =>
        readData(
          api.PUT('/cards/{id}/pin', {
            params: { path: { id: cardId } },
            body: { pin, stepUpProof },
          })
        )
      ),
  });
}
