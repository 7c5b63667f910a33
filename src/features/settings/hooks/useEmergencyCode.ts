import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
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
  return useMutation({
    mutationFn: () =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.POST('/me/emergency-code', { body: { stepUpProof } })
        )
      ),
    onSuccess() {
      queryClient.invalidateQueries({
        queryKey: queryKeys.emergencyCodeStatus,
      });
    },
  });
}
