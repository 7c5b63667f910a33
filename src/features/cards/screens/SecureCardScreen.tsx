import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, Section } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { isCardReportable } from '../cardSelectors';
import { CancelledCardState } from '../components/CancelledCardState';
import { CardRow } from '../components/CardRow';
import { ReportStart } from '../components/ReportStart';
import { useCards } from '../hooks/useCards';

/** With no `cardId`, a user who has two cards chooses one first. */
export function SecureCardScreen({
  navigation,
  route,
}: StackScreenProps<'SecureCard'>) {
  const { t } = useTranslation('secureCard');
  const { cardId, transactionId } = route.params ?? {};
  const cardsQuery = useCards();
  const cards = (cardsQuery.data ?? [])
    .filter(isCardReportable)
    .filter((card) => cardId === undefined || card.id === cardId);
  const [firstCard] = cards;

  if (firstCard && cards.length === 1) {
    return <ReportStart card={firstCard} transactionId={transactionId} />;
  }
  return (
    <Screen title={t('title')} headerVariant="close">
      <QueryContent query={cardsQuery}>
        {() =>
          cards.length === 0 ? (
            <CancelledCardState />
          ) : (
            <Section title={t('chooseCard')}>
              {cards.map((card) => (
                <CardRow
                  key={card.id}
                  card={card}
                  onPress={() => navigation.setParams({ cardId: card.id })}
                />
              ))}
            </Section>
          )
        }
      </QueryContent>
    </Screen>
  );
}
