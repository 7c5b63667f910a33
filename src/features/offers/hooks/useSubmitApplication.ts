import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  buildMultipartBody,
  invalidateResources,
  unwrapResponse,
  useSession,
} from '../../../api';
import type { StudentApplication } from '../applicationSchema';

export function useSubmitApplication() {
  const { fileTransferApi } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (application: StudentApplication) =>
      unwrapResponse(
        fileTransferApi.POST('/student-id', buildMultipartBody(application))
      ),
    onSuccess: () => invalidateResources(queryClient, ['card_program']),
  });
}
