import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export type FundingCard = Schemas['FundingCard'];

/** The brand and last digits of each saved debit card, most recently used first. */
export function useFundingCards() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.fundingCards,
    queryFn: () => unwrapResponse(api.GET('/funding-cards')),
    meta: PERSISTED,
  });
}
