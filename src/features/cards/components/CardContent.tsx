import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryContent } from '../../../components';
import { useCard, useCards } from '../hooks/useCards';
import type { Card } from '../hooks/useCards';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';

interface CardContentProps {
  cardId: string;
  children: (card: Card) => ReactNode;
}

/** QueryContent for one card. An old transaction can link to a card that is now cancelled. */
export function CardContent({ cardId, children }: CardContentProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'notFound' });
  const cardsQuery = useCards();
  const card = useCard(cardId);
  const returnToCardTab = useReturnToCardTab();

  return (
    <QueryContent query={cardsQuery}>
      {() =>
        card ? (
          children(card)
        ) : (
          <EmptyState
            icon={CreditCard}
            title={t('title')}
            message={t('message')}
            action={{ label: t('action'), onPress: returnToCardTab }}
          />
        )
      }
    </QueryContent>
  );
}
