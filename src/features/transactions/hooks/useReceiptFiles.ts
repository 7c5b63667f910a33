import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  buildMultipartBody,
  queryKeys,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import type { ApiClient } from '../../../api';
import { useToast } from '../../../components';
import { useServices } from '../../../services';
import type { PickedFile } from '../../../services';
import { readAsDataUri } from '../../../utils/files';
import type { AnnotationSubject, ReceiptFile } from '../types';
import { cacheAnnotation, invalidateAnnotation } from './useAnnotation';

// A photo takes megabytes of memory.
const UNUSED_PHOTO_LIFETIME_MS = 60_000;

function downloadReceiptFile(api: ApiClient, id: string): Promise<Blob> {
  return unwrapResponse(
    api.GET('/receipt-files/{id}', {
      params: { path: { id } },
      parseAs: 'blob',
    })
  );
}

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

export function useReceiptPhoto(receiptFileId: string) {
  const { fileTransferApi } = useSession();
  return useQuery({
    queryKey: queryKeys.receiptPhoto(receiptFileId),
    queryFn: () =>
      downloadReceiptFile(fileTransferApi, receiptFileId).then(readAsDataUri),
    staleTime: Infinity,
    gcTime: UNUSED_PHOTO_LIFETIME_MS,
  });
}

/** Downloads a receipt and opens the system's sheet for viewing, saving or sharing it. */
export function useExportReceipt({ id, fileName, contentType }: ReceiptFile) {
  const { fileTransferApi } = useSession();
  const { fileExporter } = useServices();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: async () =>
      fileExporter.exportFile({
        fileName,
        mimeType: contentType,
        content: await downloadReceiptFile(fileTransferApi, id),
      }),
    onError: showErrorToast,
  });
}
