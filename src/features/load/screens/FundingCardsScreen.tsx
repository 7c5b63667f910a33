import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Footnote,
  QueryContent,
  RowGroup,
  Screen,
  SkeletonRows,
} from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import { PaymentSheet } from '../components/PaymentSheet';
import { RemovableCardRow } from '../components/RemovableCardRow';
import { useFundingCards } from '../hooks/useFundingCards';
import type { FundingCard } from '../hooks/useFundingCards';

export function FundingCardsScreen() {
  const { t } = useTranslation('fundingCards');
  const { showToast } = useToast();
  const cardsQuery = useFundingCards();
  const paymentSheet = useDisclosure();

  function renderCards(cards: FundingCard[]) {
    if (cards.length === 0) {
      return (
        <EmptyState
          icon={CreditCard}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {cards.map((card) => (
            <RemovableCardRow key={card.id} card={card} />
          ))}
        </RowGroup>
        <Footnote text={t('usage')} />
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      query={cardsQuery}
      footer={
        <Button
          label={t('add')}
          icon={Plus}
          requiresConnection
          onPress={paymentSheet.open}
        />
      }
    >
      <QueryContent query={cardsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {renderCards}
      </QueryContent>
      <PaymentSheet
        isVisible={paymentSheet.isOpen}
        onAdd={() => showToast(t('added'))}
        onClose={paymentSheet.close}
      />
    </Screen>
  );
}
