import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';
import type { PayeeLists } from '../payeeSelectors';

export function usePayees() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.payees,
    async queryFn(): Promise<PayeeLists> {
      const [saved, recent] = await Promise.all([
        readData(api.GET('/payees')),
        readData(api.GET('/payees/recent')),
      ]);
      return { saved, recent };
    },
    meta: PERSISTED,
  });
}
