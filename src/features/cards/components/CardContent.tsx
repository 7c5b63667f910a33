import type { ReactNode } from 'react';
import { QueryContent } from '../../../components';
import { useCard, useCards } from '../hooks/useCards';
import type { Card } from '../hooks/useCards';
import { CancelledCardState } from './CancelledCardState';

interface CardContentProps {
  cardId: string;
  children: (card: Card) => ReactNode;
}

/** QueryContent for one card. An old transaction can link to a card that is now cancelled. */
export function CardContent({ cardId, children }: CardContentProps) {
  const cardsQuery = useCards();
  const card = useCard(cardId);
  return (
    <QueryContent query={cardsQuery}>
      {() => (card ? children(card) : <CancelledCardState />)}
    </QueryContent>
  );
}
