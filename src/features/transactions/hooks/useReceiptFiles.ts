import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  buildMultipartBody,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import { useServices } from '../../../services';
import type { PickedFile } from '../../../services';
import type { AnnotationSubject } from '../types';
import { cacheAnnotation, invalidateAnnotation } from './useAnnotation';

/** Returns a function that uploads a file. The server ignores one that it already has. */
export function useReceiptUploader() {
  const { fileTransferApi } = useSession();
  const queryClient = useQueryClient();
  return async (
    subject: AnnotationSubject,
    file: PickedFile
  ): Promise<void> => {
    const annotation = await unwrapResponse(
      fileTransferApi.POST(`/${subject.type}s/{id}/receipt-files`, {
        params: { path: { id: subject.id } },
        ...buildMultipartBody({ file }),
      })
    );
    cacheAnnotation(queryClient, subject, annotation);
  };
}

export function useAddReceipt(subject: AnnotationSubject) {
  const { fileCleaner } = useServices();
  const uploadReceipt = useReceiptUploader();
  return useMutation({
    mutationFn: (file: PickedFile) => uploadReceipt(subject, file),
    onSuccess: (_, file) => fileCleaner.deletePickedFiles([file]),
  });
}

export function useDeleteReceipt(subject: AnnotationSubject) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.DELETE('/receipt-files/{id}', { params: { path: { id } } })
      ),
    // It stays pending until the list is refetched. After a 404 the list is outdated too.
    onSettled: () => invalidateAnnotation(queryClient, subject),
  });
}
