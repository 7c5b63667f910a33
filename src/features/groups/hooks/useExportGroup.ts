import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useSession } from '../../../api';
import { useServices } from '../../../services';

/** Downloads the group's CSV and opens the system's sheet for saving or sharing it. */
export function useExportGroup(id: string) {
  const { fileTransferApi } = useSession();
  const { fileExporter } = useServices();
  return useMutation({
    async mutationFn(fileName: string) {
      const content = await unwrapResponse(
        fileTransferApi.GET('/groups/{id}/export', {
          params: { path: { id } },
          parseAs: 'blob',
        })
      );
      await fileExporter.exportFile({
        fileName,
        mimeType: 'text/csv',
        content,
      });
    },
  });
}
