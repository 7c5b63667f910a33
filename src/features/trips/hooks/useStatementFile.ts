import { useQuery } from '@tanstack/react-query';
import { hasErrorCode, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { StatementRequest } from '../types';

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
