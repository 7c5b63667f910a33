import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, RowGroup } from '../../../components';
import { useServices } from '../../../services';
import { gradients, tw } from '../../../theme';
import type { Card } from '../hooks/useCards';

interface CardRowProps {
  card: Card;
  onPress?: () => void;
}

/** A panel that identifies `card` by its colour, type, last digits and state. */
export function CardRow({ card, onPress }: CardRowProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { Gradient } = useServices().views;
  const { type, state, last4 } = card;
  const details = [
    last4 && t('common:card.maskedNumber', { last4 }),
    state !== 'active' && t(`states.${state}`),
  ];

  return (
    <RowGroup>
      <ListRow
        title={t(`names.${type}`)}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={
          <View aria-hidden style={tw`h-8 w-12 overflow-hidden rounded-md`}>
            <Gradient
              colors={
                state === 'frozen'
                  ? gradients.frozenCard
                  : gradients[`${type}Card`]
              }
              direction="diagonal"
            />
          </View>
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
