import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  HOME_SECTION,
  fetchHomeSection,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';

export type Card = Schemas['Card'] & {
  /** When "Allow once" ends on the phone's clock, or 0 if it is not in effect. */
  dccAllowanceDeadlineMs: number;
  /** When the daily limit resets on the phone's clock, or 0 with no limit. */
  dailyLimitResetDeadlineMs: number;
};

function computeDeadlineMs(secondsLeft: number): number {
  return secondsLeft > 0 ? Date.now() + secondsLeft * 1000 : 0;
}

function addDeadlines(card: Schemas['Card']): Card {
  return {
    ...card,
    dccAllowanceDeadlineMs: computeDeadlineMs(card.dccAllowanceSeconds),
    dailyLimitResetDeadlineMs: computeDeadlineMs(card.dailyLimitResetSeconds),
  };
}

/** The cards that are not cancelled: at most one of each type, virtual first. */
export function useCards() {
  const api = useApi();
  return useQuery({
    ...HOME_SECTION,
    queryKey: queryKeys.cards,
    queryFn: async ({ client }) =>
      (await fetchHomeSection(api, client, 'cards')).map(addDeadlines),
  });
}

/** Returns undefined until the cards have loaded, and for a cancelled card. */
export function useCard(cardId: string): Card | undefined {
  return useCards().data?.find(({ id }) => id === cardId);
}

/** Unlike `useCard`, it also finds a cancelled card. */
export function useCardSummary(cardId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardSummary(cardId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/cards/{id}', { params: { path: { id: cardId } } })
      ),
  });
}

/** Writes the responses of mutations to the `useCards` query, so they show at once. */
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
    invalidateResources(queryClient, ['cards']);
  }

  return {
    storeCards: (cards: Schemas['Card'][]) =>
      updateCards(() => cards.map(addDeadlines)),
    storeCard: (card: Schemas['Card']) =>
      updateCards((cards) =>
        cards?.map((cachedCard) =>
          cachedCard.id === card.id ? addDeadlines(card) : cachedCard
        )
      ),
  };
}
