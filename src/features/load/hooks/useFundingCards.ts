import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';

export type FundingCard = Schemas['FundingCard'];

/** The brand and last digits of each saved debit card, declined ones last, then by recent use. */
export function useFundingCards() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.fundingCards,
    queryFn: () => unwrapResponse(api.GET('/funding-cards')),
    meta: PERSISTED,
  });
}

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
    invalidateResources(queryClient, ['funding_cards']);
    return card;
  };
}

export function useRemoveFundingCard() {
  const { t } = useTranslation('fundingCards');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showErrorToast } = useToast();

  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.DELETE('/funding-cards/{id}', { params: { path: { id } } })
      ),
    onSuccess: () => showToast(t('removal.done')),
    onError: showErrorToast,
    onSettled: () => invalidateResources(queryClient, ['funding_cards']),
  });
}
