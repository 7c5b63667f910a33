import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components';
import type { Card } from '../hooks/useCards';
import { CardThumbnail } from './CardThumbnail';

interface CardRowProps {
  card: Pick<Card, 'last4' | 'state' | 'type'>;
  onPress?: () => void;
}

/** A panel that identifies `card` by its colour, type, last digits and state. */
export function CardRow({ card, onPress }: CardRowProps) {
  const { t } = useTranslation(['cards', 'common']);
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
          <CardThumbnail
            type={type}
            isFrozen={state === 'frozen' || state === 'cancelled'}
          />
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
