import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import {
  PERSISTED,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import type { StatementRequest } from '../types';

/** The months since sign-up, such as "2027-01", newest first. */
export function useStatementMonths() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.statementMonths,
    queryFn: async () =>
      (await unwrapResponse(api.GET('/statements/months'))).months,
    meta: PERSISTED,
  });
}

export function isTooLongError(error: unknown): boolean {
  return hasErrorCode(error, 'statement_too_long');
}

/** Describes the file, or fails with the reason why the server would reject its download. */
export function useStatementFile(query: StatementRequest) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.statementFile(query),
    queryFn: () =>
      unwrapResponse(api.GET('/statements/file', { params: { query } })),
  });
}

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
