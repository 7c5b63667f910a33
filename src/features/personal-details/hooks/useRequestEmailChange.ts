import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';
import { useStepUp } from '../../step-up';

export function useRequestEmailChange() {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (email: string) =>
      sendWithStepUp((stepUpProof) =>
        readData(api.POST('/me/email/change', { body: { email, stepUpProof } }))
      ),
  });
}
