import { useIsMutating, useMutation } from '@tanstack/react-query';
import { unwrapResponse, useSession } from '../../../api';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import type { StatementRequest } from '../types';

const MUTATION_KEY = ['exportStatement'];

interface StatementExport {
  request: StatementRequest;
  file: Schemas['StatementFile'];
}

/** Downloads a statement and opens the system's sheet for saving or sharing it. */
export function useExportStatement() {
  const { fileTransferApi } = useSession();
  const { fileExporter } = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn({ request, file }: StatementExport) {
      const content = await unwrapResponse(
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

export function useIsExporting(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
