import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useSession } from '../../api';
import type { ApiClient } from '../../api';
import { useToast } from '../../hooks';
import { useServices } from '../../services';
import { readAsDataUri } from '../../utils/files';

// A photo takes megabytes of memory.
const UNUSED_PHOTO_LIFETIME_MS = 60_000;

export type UploadedFilePath =
  '/receipt-files/{id}' | '/support-attachments/{id}';

export interface UploadedFile {
  id: string;
  fileName: string;
  contentType: string;
}

function downloadFile(
  api: ApiClient,
  path: UploadedFilePath,
  id: string
): Promise<Blob> {
  return unwrapResponse(
    api.GET(path, { params: { path: { id } }, parseAs: 'blob' })
  );
}

export function usePhotoDataUri(path: UploadedFilePath, { id }: UploadedFile) {
  const { fileTransferApi } = useSession();
  return useQuery({
    queryKey: queryKeys.uploadedPhoto(id),
    queryFn: () => downloadFile(fileTransferApi, path, id).then(readAsDataUri),
    staleTime: Infinity,
    gcTime: UNUSED_PHOTO_LIFETIME_MS,
  });
}

/** Downloads a file and opens the system's sheet for viewing, saving or sharing it. */
export function useExportUploadedFile(
  path: UploadedFilePath,
  { id, fileName, contentType }: UploadedFile
) {
  const { fileTransferApi } = useSession();
  const { fileExporter } = useServices();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: async () =>
      fileExporter.exportFile({
        fileName,
        mimeType: contentType,
        content: await downloadFile(fileTransferApi, path, id),
      }),
    onError: showErrorToast,
  });
}
