import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';

export type StepUpProof = Schemas['StepUpProofRequest'];

/** Returns a function that resolves to a signed challenge, or to null if signing is not possible. */
export function useBiometricProof(): (
  title: string
) => Promise<StepUpProof | null> {
  const api = useApi();
  const { biometricSigner } = useServices();

  return async (title) => {
    if (!(await biometricSigner.hasKey())) {
      return null;
    }
    const challenge = await unwrapResponse(api.POST('/step-up-challenges'));
    const signature = await biometricSigner.signPayload(
      challenge.payload,
      title
    );
    return signature === null ? null : { challengeId: challenge.id, signature };
  };
}
