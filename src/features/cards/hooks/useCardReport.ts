import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useStepUp } from '../../device-auth';
import { useCardCache } from './useCards';
import { useReturnToCardTab } from './useReturnToCardTab';

export type ReportReason = Schemas['ReportCardRequest']['reason'];

export function useCardReportPreview(cardId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardReportPreview(cardId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/cards/{id}/report', { params: { path: { id: cardId } } })
      ),
    // Its date changes at midnight, with no live event.
    staleTime: 0,
  });
}

/** Cancels `card`, replaces it and disputes payments in one request, then shows the result. */
export function useReportCard(card: Schemas['Card']) {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const returnToCardTab = useReturnToCardTab();
  const sendWithStepUp = useStepUp();
  const { storeCards } = useCardCache();

  return useMutation({
    mutationFn: (report: Schemas['ReportCardRequest']) =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.POST('/cards/{id}/report', {
            params: { path: { id: card.id } },
            body: { ...report, stepUpProof },
          })
        )
      ),
    async onSuccess({ cards, supportCase }) {
      await storeCards(cards);
      invalidateResources(queryClient, ['ledger', 'support']);
      returnToCardTab(cards.find(({ type }) => type === card.type)?.id);
      navigation.navigate('CardSecured', { cardType: card.type, supportCase });
    },
  });
}
