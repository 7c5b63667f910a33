import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { useStepUp } from '../../device-auth';
import type { ContactDetail } from '../contactDetails';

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
