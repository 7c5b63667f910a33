import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  buildMultipartBody,
  invalidateResources,
  unwrapResponse,
  useSession,
} from '../../../api';
import { useServices } from '../../../services';
import type { StudentApplication } from '../applicationSchema';

export function useSubmitApplication() {
  const { fileTransferApi } = useSession();
  const { fileCleaner } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (application: StudentApplication) =>
      unwrapResponse(
        fileTransferApi.POST('/student-id', buildMultipartBody(application))
      ),
    onSuccess(_, { photo, document }) {
      fileCleaner.deletePickedFiles([photo, document]);
      return invalidateResources(queryClient, ['card_program']);
    },
  });
}
