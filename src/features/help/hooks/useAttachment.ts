import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useSession } from '../../../api';
import type { ApiClient } from '../../../api';
import { useToast } from '../../../components';
import { useServices } from '../../../services';
import { readAsDataUri } from '../../../utils/files';
import type { Attachment } from '../types';

// A photo takes megabytes of memory.
const UNUSED_PHOTO_LIFETIME_MS = 60_000;

function downloadAttachment(api: ApiClient, id: string): Promise<Blob> {
  return unwrapResponse(
    api.GET('/support-attachments/{id}', {
      params: { path: { id } },
      parseAs: 'blob',
    })
  );
}

export function usePhotoDataUri(attachmentId: string) {
  const { fileTransferApi } = useSession();
  return useQuery({
    queryKey: queryKeys.supportPhoto(attachmentId),
    queryFn: () =>
      downloadAttachment(fileTransferApi, attachmentId).then(readAsDataUri),
    staleTime: Infinity,
    gcTime: UNUSED_PHOTO_LIFETIME_MS,
  });
}

/** Downloads an attachment and opens the system's sheet for viewing, saving or sharing it. */
export function useExportAttachment({ id, fileName, contentType }: Attachment) {
  const { fileTransferApi } = useSession();
  const { fileExporter } = useServices();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: async () =>
      fileExporter.exportFile({
        fileName,
        mimeType: contentType,
        content: await downloadAttachment(fileTransferApi, id),
      }),
    onError: showErrorToast,
  });
}
