import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { PayeeLists } from '../payeeSelectors';

export function usePayees() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.payees,
    async queryFn(): Promise<PayeeLists> {
      const [saved, recent] = await Promise.all([
        unwrapResponse(api.GET('/payees')),
        unwrapResponse(api.GET('/payees/recent')),
      ]);
      return { saved, recent };
    },
    meta: PERSISTED,
  });
}
