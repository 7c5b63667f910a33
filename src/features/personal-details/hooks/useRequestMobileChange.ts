import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';
import { useStepUp } from '../../step-up';

export function useRequestMobileChange() {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (mobile: string) =>
      sendWithStepUp((stepUpProof) =>
        readData(
          api.POST('/me/mobile/change', { body: { mobile, stepUpProof } })
        )
      ),
  });
}
