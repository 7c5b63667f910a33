import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys, readData, useApi } from '../../../api';
import type { StatementRequest } from '../types';

/** Describes the file, or fails with the reason why the server would refuse its download. */
export function useStatementFile(query: StatementRequest | null) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.statementFile(query),
    queryFn:
      query === null
        ? skipToken
        : () => readData(api.GET('/statements/file', { params: { query } })),
  });
}
