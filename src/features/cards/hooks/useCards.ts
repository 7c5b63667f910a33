import { useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export type Card = Schemas['Card'] & {
  /** When "Allow once" ends on the phone's clock, or 0 if it is not in effect. */
  dccAllowanceDeadlineMs: number;
};

function addAllowanceDeadline(card: Schemas['Card']): Card {
  const allowanceMs = card.dccAllowanceSeconds * 1000;
  return {
    ...card,
    dccAllowanceDeadlineMs: allowanceMs > 0 ? Date.now() + allowanceMs : 0,
  };
}

/** The cards that are not cancelled: at most one of each type, virtual first. */
export function useCards() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cards,
    queryFn: async () =>
      (await unwrapResponse(api.GET('/cards'))).map(addAllowanceDeadline),
    meta: PERSISTED,
  });
}

/** Returns undefined until the cards have loaded, and for a cancelled card. */
export function useCard(cardId: string): Card | undefined {
  return useCards().data?.find(({ id }) => id === cardId);
}

/** Writes the responses of mutations to the `useCards` query, so they show with no refetch. */
export function useCardCache() {
  const queryClient = useQueryClient();

  async function updateCards(update: (cards?: Card[]) => Card[] | undefined) {
    // A fetch that started before the mutation would overwrite its response.
    await queryClient.cancelQueries({
      queryKey: queryKeys.cards,
      predicate: (query) => query.state.data !== undefined,
    });
    queryClient.setQueryData<Card[]>(queryKeys.cards, update);
    // A declined purchase's `retry` depends on its card.
    queryClient.invalidateQueries({ queryKey: queryKeys.transactionDetails });
  }

  return {
    storeCards: (cards: Schemas['Card'][]) =>
      updateCards(() => cards.map(addAllowanceDeadline)),
    storeCard: (card: Schemas['Card']) =>
      updateCards((cards) =>
        cards?.map((cachedCard) =>
          cachedCard.id === card.id ? addAllowanceDeadline(card) : cachedCard
        )
      ),
  };
}
