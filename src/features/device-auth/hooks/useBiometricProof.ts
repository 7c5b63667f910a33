import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { logError, useServices } from '../../../services';
import { useEnrolmentStore } from './useEnrolment';
import { useKeySigner } from './useKeySigner';

export type StepUpProof = Schemas['StepUpProofRequest'];

/** Returns a function that resolves to a signed challenge, or to null if signing is not possible. */
export function useBiometricProof(): (
  title: string
) => Promise<StepUpProof | null> {
  const api = useApi();
  const { errorReporter } = useServices();
  const { readKeyStatus } = useEnrolmentStore();
  const signPayload = useKeySigner();

  return async (title) => {
    const keyStatus = await readKeyStatus().catch((error) =>
      logError(errorReporter, 'checkBiometricKey', error)
    );
    if (keyStatus !== 'usable') {
      return null;
    }
    const challenge = await unwrapResponse(api.POST('/step-up-challenges'));
    const result = await signPayload(challenge.payload, title);
    return result.status === 'signed'
      ? { challengeId: challenge.id, signature: result.signature }
      : null;
  };
}
