import { useState } from 'react';
import { useDisclosure } from '../../../hooks';
import { useFundingCards } from './useFundingCards';

export type CardSelection = ReturnType<typeof useCardSelection>;

/** The funding card of a form, and its two sheets. A declined card is never the default. */
export function useCardSelection(initialCardId?: string) {
  const cards = useFundingCards().data;
  const cardSheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const [selectedCardId, selectCard] = useState(initialCardId);
  const card =
    cards?.find(({ id }) => id === selectedCardId) ??
    cards?.find(({ isDeclined }) => !isDeclined);

  function promptForCard(): void {
    (cards?.length ? cardSheet : paymentSheet).open();
  }

  return { cards, card, cardSheet, paymentSheet, selectCard, promptForCard };
}
