import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  buildMultipartBody,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useSession,
} from '../../../api';
import type { ApiClient } from '../../../api';
import type { StudentApplication } from '../applicationSchema';

async function uploadApplication(
  api: ApiClient,
  application: StudentApplication
): Promise<void> {
  try {
    await unwrapResponse(
      api.POST('/student-id', buildMultipartBody(application))
    );
  } catch (error) {
    // `student_id_pending` means that an earlier attempt succeeded and its response was lost.
    if (!hasErrorCode(error, 'student_id_pending')) {
      throw error;
    }
  }
}

export function useSubmitApplication() {
  const { fileTransferApi } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (application: StudentApplication) =>
      uploadApplication(fileTransferApi, application),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.studentId }),
  });
}
