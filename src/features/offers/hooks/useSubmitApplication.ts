import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useSession,
} from '../../../api';
import type { ApiClient } from '../../../api';
import type { StudentApplication } from '../applicationSchema';

async function uploadApplication(
  api: ApiClient,
  { photo, document, ...textFields }: StudentApplication
): Promise<void> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(textFields)) {
    formData.append(name, value);
  }
  formData.append('photo', photo.formDataPart);
  formData.append('document', document.formDataPart);

  try {
    await unwrapResponse(
      api.POST('/student-id', {
        // The generated types describe a file as a string, so `body` only type-checks the fields.
        body: { ...textFields, photo: photo.name, document: document.name },
        bodySerializer: () => formData,
      })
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
