import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { IconButton, Screen } from '../../../components';
import { SearchableWalletList } from '../components/SearchableWalletList';
import { WithdrawRow } from '../components/WithdrawRow';
import { useWallets } from '../hooks/useWallets';

export function WalletsScreen() {
  const { t } = useTranslation('wallets');
  const navigation = useNavigation();
  const walletsQuery = useWallets();
  const isOffline = useIsOffline();

  return (
    <Screen
      title={t('title')}
      headerVariant="tab"
      headerAction={
        <>
          <IconButton
            icon={ArrowLeftRight}
            label={t('swap')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('Swap')}
          />
          <IconButton
            icon={Calculator}
            label={t('priceCheck')}
            onPress={() => navigation.navigate('PriceCheck')}
          />
        </>
      }
      query={walletsQuery}
    >
      <SearchableWalletList
        fundedWalletsAction={<WithdrawRow />}
        onSelect={(currency) =>
          navigation.navigate('WalletDetail', { currency })
        }
      />
    </Screen>
  );
}
