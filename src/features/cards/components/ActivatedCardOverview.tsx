import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import type { Card } from '../hooks/useCards';
import { FreezeRow } from './FreezeRow';
import { PhysicalCardRow } from './PhysicalCardRow';
import { RevealableCard } from './RevealableCard';

interface ActivatedCardOverviewProps {
  card: Card;
}

export function ActivatedCardOverview({ card }: ActivatedCardOverviewProps) {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const params = { cardId: card.id };

  return (
    <>
      <RevealableCard card={card} />
      <RowGroup>
        <FreezeRow card={card} />
        <ListRow
          title={t('controls.title')}
          subtitle={t('controls.subtitle')}
          leading={<IconBadge icon={SlidersHorizontal} color="accommodation" />}
          onPress={() => navigation.navigate('CardControls', params)}
        />
        {card.type === 'virtual' ? (
          <PhysicalCardRow />
        ) : (
          <ListRow
            title={t('pin.title')}
            subtitle={t('pin.subtitle')}
            leading={<IconBadge icon={KeyRound} color="transport" />}
            onPress={() => navigation.navigate('ChangePin', params)}
          />
        )}
        <ListRow
          title={t('secure.title')}
          subtitle={t('secure.subtitle')}
          leading={<IconBadge icon={ShieldAlert} color="danger" />}
          onPress={() => navigation.navigate('SecureCard', params)}
        />
      </RowGroup>
    </>
  );
}
