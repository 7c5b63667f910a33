import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { CardContent } from '../components/CardContent';
import { CardRow } from '../components/CardRow';
import { SpendingControls } from '../components/SpendingControls';
import { TravelControls } from '../components/TravelControls';
import { useCards } from '../hooks/useCards';

export function CardControlsScreen({
  route,
}: StackScreenProps<'CardControls'>) {
  const { t } = useTranslation('cards');
  const cardsQuery = useCards();
  return (
    <Screen title={t('controls.title')} query={cardsQuery}>
      <CardContent cardId={route.params.cardId}>
        {(card) => (
          <>
            <CardRow card={card} />
            <SpendingControls card={card} />
            <TravelControls card={card} />
          </>
        )}
      </CardContent>
    </Screen>
  );
}
