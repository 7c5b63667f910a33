import { hasErrorCode, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useEnrolmentStore } from '../../device-auth';

/** Returns a function that requests a challenge, and deletes the biometric key if it is revoked. */
export function useSignInChallenge() {
  const api = useApi();
  const { deleteKey } = useEnrolmentStore();

  return async (body: Schemas['CreateSignInChallengeRequest']) => {
    try {
      return await unwrapResponse(
        api.POST('/auth/biometric/challenge', { body })
      );
    } catch (error) {
      if (hasErrorCode(error, 'biometric_sign_in_unavailable')) {
        await deleteKey();
      }
      throw error;
    }
  };
}
