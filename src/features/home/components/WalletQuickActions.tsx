import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickAction } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useCurrentUser } from '../../account';
import {
  chooseForeignCurrency,
  isOverdrawn,
  useOpenTopUp,
  useWallets,
} from '../../wallets';
import type { Wallet } from '../../wallets';

interface WalletQuickActionsProps {
  wallet: Wallet;
}

export function WalletQuickActions({ wallet }: WalletQuickActionsProps) {
  const { t } = useTranslation('walletDetail');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { isSuspended } = useCurrentUser();
  const wallets = useWallets().data;
  const { balance, currency } = wallet;
  const isHomeWallet = currency === HOME_CURRENCY;
  const openTopUp = useOpenTopUp(currency);

  function handleSwap(): void {
    navigation.navigate(
      'Swap',
      isOverdrawn(wallet)
        ? { fromCurrency: chooseForeignCurrency(wallets), toCurrency: currency }
        : { fromCurrency: currency }
    );
  }

  return (
    <View style={tw`flex-row justify-center gap-3`}>
      <QuickAction
        icon={Plus}
        label={t(isHomeWallet ? 'actions.load' : 'actions.topUp')}
        isPrimary
        isDisabled={isSuspended}
        onPress={openTopUp}
      />
      <QuickAction
        icon={ArrowLeftRight}
        label={t('actions.swap')}
        isDisabled={isSuspended || Big(balance).eq(0)}
        onPress={handleSwap}
      />
      <QuickAction
        icon={ArrowUpRight}
        label={t('actions.send')}
        isDisabled={isSuspended || Big(balance).lte(0)}
        onPress={() => navigation.navigate('Send', { currency })}
      />
    </View>
  );
}
