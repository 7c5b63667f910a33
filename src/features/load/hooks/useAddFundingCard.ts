import { useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import type { FundingCard } from './useFundingCards';

/** Not a `useMutation`, which would keep the card's credentials in the mutation cache. */
export function useAddFundingCard() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (credentials: Schemas['AddFundingCardRequest']) => {
    const card = await unwrapResponse(
      api.POST('/funding-cards', { body: credentials })
    );
    queryClient.setQueryData<FundingCard[]>(
      queryKeys.fundingCards,
      (cards = []) => [card, ...cards.filter(({ id }) => id !== card.id)]
    );
    // Refetches the list, because the server removes any saved card with the same number.
    queryClient.invalidateQueries({ queryKey: queryKeys.fundingCards });
    return card;
  };
}
