import { useMutation } from '@tanstack/react-query';
import { readData, useSession } from '../../../api';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import type { StatementRequest } from '../types';

interface StatementExport {
  request: StatementRequest;
  file: Schemas['StatementFile'];
}

/** Downloads a statement and opens the system's sheet for saving or sharing it. */
export function useExportStatement() {
  const { fileTransferApi } = useSession();
  const { fileExporter } = useServices();
  return useMutation({
    async mutationFn({ request, file }: StatementExport) {
      const content = await readData(
        fileTransferApi.GET('/statements/download', {
          params: { query: request },
          parseAs: 'blob',
        })
      );
      await fileExporter.exportFile({
        fileName: file.fileName,
        mimeType: file.mediaType,
        content,
      });
    },
  });
}
