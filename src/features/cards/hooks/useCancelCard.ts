import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../components';
import { useCardCache } from './useCards';
import type { Card } from './useCards';

export type CancellationReason = Schemas['CancelCardRequest']['reason'];

interface Cancellation {
  card: Card;
  reason: CancellationReason;
}

/** Cancels a card. The server replaces a virtual card; a physical one must be ordered again. */
export function useCancelCard() {
  const { t } = useTranslation('cards', { keyPrefix: 'cancellation' });
  const api = useApi();
  const { storeCards } = useCardCache();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: ({ card, reason }: Cancellation) =>
      unwrapResponse(
        api.POST('/cards/{id}/cancel', {
          params: { path: { id: card.id } },
          body: { reason },
        })
      ),
    async onSuccess(cards, { card }) {
      await storeCards(cards);
      const replacement = cards.find(({ type }) => type === card.type);
      showToast(t(replacement?.state === 'active' ? 'replaced' : 'cancelled'));
    },
  });
}
