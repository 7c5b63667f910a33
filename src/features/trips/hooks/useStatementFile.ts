import { useQuery } from '@tanstack/react-query';
import { hasErrorCode, queryKeys, readData, useApi } from '../../../api';
import type { StatementRequest } from '../types';

export function isTooLongError(error: unknown): boolean {
  return hasErrorCode(error, 'statement_too_long');
}

/** Describes the file, or fails with the reason why the server would refuse its download. */
export function useStatementFile(query: StatementRequest) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.statementFile(query),
    queryFn: () => readData(api.GET('/statements/file', { params: { query } })),
  });
}
