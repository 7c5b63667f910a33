import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  buildMultipartBody,
  invalidateResources,
  unwrapResponse,
  useSession,
} from '../../../api';
import { useServices } from '../../../services';
import type { StudentApplication } from '../applicationSchema';

export function useSubmitApplication(isCorrection: boolean) {
  const { fileTransferApi } = useSession();
  const { fileCleaner } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (application: StudentApplication) =>
      unwrapResponse(
        fileTransferApi.POST(
          isCorrection ? '/student-id/correction' : '/student-id',
          buildMultipartBody(application)
        )
      ),
    onSuccess(_, { photo, document }) {
      fileCleaner.deletePickedFiles(
        [photo, document].filter((file) => file !== null)
      );
      return invalidateResources(queryClient, ['card_program']);
    },
  });
}
