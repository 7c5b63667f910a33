import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { useServices } from '../../../services';
import { useCardTokens } from '../hooks/useCardTokens';
import type { Card } from '../hooks/useCards';
import { AddToWallet } from './AddToWallet';
import { FreezeRow } from './FreezeRow';
import { PhysicalCardRow } from './PhysicalCardRow';
import { RevealableCard } from './RevealableCard';

interface ActivatedCardOverviewProps {
  card: Card;
}

export function ActivatedCardOverview({ card }: ActivatedCardOverviewProps) {
  const { t } = useTranslation(['cards', 'phoneWallets']);
  const navigation = useNavigation();
  const { wallet } = useServices().walletProvisioner;
  const tokens = useCardTokens(card.id).data ?? [];
  const params = { cardId: card.id };

  return (
    <>
      <RevealableCard card={card} />
      <AddToWallet
        card={card}
        isProbablyAdded={tokens.some((token) => token.wallet === wallet)}
      />
      <RowGroup>
        <FreezeRow card={card} />
        <ListRow
          title={t('controls.title')}
          subtitle={t(`controls.subtitles.${card.type}`)}
          leading={<IconBadge icon={SlidersHorizontal} color="accommodation" />}
          onPress={() => navigation.navigate('CardControls', params)}
        />
        <ListRow
          title={t('phoneWallets:title')}
          subtitle={
            tokens.length > 0
              ? t('phoneWallets:deviceCount', { count: tokens.length })
              : t('phoneWallets:subtitle')
          }
          leading={<IconBadge icon={SmartphoneNfc} color="success" />}
          onPress={() => navigation.navigate('PhoneWallets', params)}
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
