import { useServices } from '../../../services';
import type { BiometricSigner } from '../../../services';
import { useEnrolmentStore } from './useEnrolment';

/** Returns the signer's `signPayload`, which also records an invalidated key in the enrolment. */
export function useKeySigner(): BiometricSigner['signPayload'] {
  const { biometricSigner } = useServices();
  const { invalidateKey } = useEnrolmentStore();

  return async (payload, promptMessage) => {
    const result = await biometricSigner.signPayload(payload, promptMessage);
    if (result.status === 'keyInvalidated') {
      await invalidateKey();
    }
    return result;
  };
}
