import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { CancelledCardDetails } from '../components/CancelledCardDetails';
import { CardRow } from '../components/CardRow';
import { useCard, useCardSummary } from '../hooks/useCards';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';

/** Shows a cancelled card. Any other card opens in the Card tab, once that lists it. */
export function CardStatusScreen({ route }: StackScreenProps<'CardStatus'>) {
  const { t } = useTranslation('cards');
  const { cardId } = route.params;
  const summaryQuery = useCardSummary(cardId);
  const returnToCardTab = useReturnToCardTab();
  const isFocused = useIsFocused();
  const isListed = useCard(cardId) !== undefined;
  const state = summaryQuery.data?.state;
  const isCurrent = isListed && state !== undefined && state !== 'cancelled';

  const openInCardTab = useEffectEvent(() => returnToCardTab(cardId));
  useEffect(() => {
    if (isCurrent && isFocused) {
      openInCardTab();
    }
  }, [isCurrent, isFocused]);

  return (
    <Screen title={t('title')} query={summaryQuery}>
      <QueryContent query={summaryQuery}>
        {(card) =>
          card.state === 'cancelled' ? (
            <CancelledCardDetails card={card} />
          ) : (
            <CardRow card={card} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
