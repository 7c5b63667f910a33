import {
  skipToken,
  useIsMutating,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import {
  PERSISTED,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import { useServices } from '../../../services';
import type { ExpenseExportRequest, StatementRequest } from '../types';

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

/** Whether the server rejects the file as it was chosen, so that a retry cannot help. */
export function isRejectedFileError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'statement_too_long') ||
    hasErrorCode(error, 'validation_failed')
  );
}

/** Describes the file, or fails with the reason why the server would reject its download. */
export function useStatementFile(query: StatementRequest | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.statementFile(query),
    queryFn: query
      ? () => unwrapResponse(api.GET('/statements/file', { params: { query } }))
      : skipToken,
  });
}

/** The same as `useStatementFile`, for an expense export. */
export function useExpenseExportFile(query: ExpenseExportRequest | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.expenseExportFile(query),
    queryFn: query
      ? () =>
          unwrapResponse(
            api.GET('/expense-exports/file', { params: { query } })
          )
      : skipToken,
  });
}

const MUTATION_KEY = ['exportFile'];

export type Download =
  | { path: '/statements/download'; query: StatementRequest }
  | { path: '/expense-exports/download'; query: ExpenseExportRequest };

export interface FileDescription {
  fileName: string;
  mediaType: string;
}

interface FileExport {
  download: Download;
  file: FileDescription;
}

/** Downloads a file and opens the system's sheet for saving or sharing it. */
export function useExportFile() {
  const { fileTransferApi } = useSession();
  const { fileExporter } = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn({ download: { path, query }, file }: FileExport) {
      const content = await unwrapResponse(
        fileTransferApi.GET(path, { params: { query }, parseAs: 'blob' })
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
