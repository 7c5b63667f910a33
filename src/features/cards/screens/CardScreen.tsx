import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  IconButton,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { TabRoutes } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { SuspensionNotice } from '../../account';
import { findCardByType } from '../cardSelectors';
import { CardOverview } from '../components/CardOverview';
import { useCards } from '../hooks/useCards';

interface CardScreenProps extends BottomTabScreenProps<TabRoutes, 'Card'> {
  /** Passed by the navigator, because `transactions` imports `cards`. */
  Transactions: ComponentType<{ cardId: string }>;
}

export function CardScreen({
  navigation,
  route,
  Transactions,
}: CardScreenProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { tw } = useTheme();
  const rootNavigation = useNavigation();
  const cardsQuery = useCards();
  const cards = cardsQuery.data ?? [];
  const selectedCard =
    cards.find(({ id }) => id === route.params?.cardId) ?? cards[0];
  const canOrderCard =
    cards.length > 0 && findCardByType(cards, 'physical') === undefined;

  return (
    <Screen
      title={t('title')}
      headerVariant="tab"
      headerAction={
        canOrderCard && (
          <IconButton
            icon={Plus}
            label={t('order.title')}
            onPress={() => rootNavigation.navigate('OrderCard')}
          />
        )
      }
      query={cardsQuery}
    >
      <SuspensionNotice />
      {cards.length > 1 && (
        <ChipRow>
          {cards.map((card) => (
            <Chip
              key={card.id}
              label={t(`common:card.${card.type}`)}
              icon={card.state === 'frozen' ? Snowflake : undefined}
              isSelected={card === selectedCard}
              onPress={() => navigation.setParams({ cardId: card.id })}
            />
          ))}
        </ChipRow>
      )}
      <QueryContent
        query={cardsQuery}
        skeleton={
          <>
            <Skeleton style={tw`mb-8 aspect-8/5 w-full`} />
            <SkeletonRows />
          </>
        }
      >
        {() => <CardOverview card={selectedCard} />}
      </QueryContent>
      {selectedCard && (
        <Transactions key={selectedCard.id} cardId={selectedCard.id} />
      )}
    </Screen>
  );
}
