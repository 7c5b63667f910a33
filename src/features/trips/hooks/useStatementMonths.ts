import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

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
