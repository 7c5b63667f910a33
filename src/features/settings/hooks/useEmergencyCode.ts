import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  UnconfirmedWriteError,
  hasErrorCode,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useStepUp } from '../../device-auth';

/** The status never includes the code. */
export function useEmergencyCodeStatus() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.emergencyCodeStatus,
    queryFn: () => unwrapResponse(api.GET('/me/emergency-code')),
    meta: PERSISTED,
  });
}

/** The code exists only in the mutation's `data`, which is discarded when its screen closes. */
export function useIssueEmergencyCode() {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();

  async function confirmCode(code: string): Promise<void> {
    try {
      await unwrapResponse(
        api.POST('/me/emergency-code/confirm', { body: { code } })
      );
    } catch (error) {
      // An unconfirmed code still works, so only a replaced one must not be shown.
      if (hasErrorCode(error, 'invalid_state')) {
        throw error;
      }
    }
  }

  return useMutation({
    async mutationFn() {
      const emergencyCode = await sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.POST('/me/emergency-code', {
            body: { requiresConfirmation: true, stepUpProof },
          })
        )
      );
      await confirmCode(emergencyCode.code);
      return emergencyCode;
    },
    onError(error) {
      // The old code may have stopped working, and the status cannot be refetched offline.
      if (error instanceof UnconfirmedWriteError) {
        queryClient.setQueryData<Schemas['EmergencyCodeStatus']>(
          queryKeys.emergencyCodeStatus,
          (status) => status && { ...status, state: 'unconfirmed' }
        );
      }
    },
    onSettled() {
      invalidateResources(queryClient, ['security']);
    },
  });
}
