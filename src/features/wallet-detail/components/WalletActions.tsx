import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickAction } from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import type { Wallet } from '../../wallets';

interface WalletActionsProps {
  wallet: Wallet;
}

export function WalletActions({
  wallet: { balance, currency },
}: WalletActionsProps) {
  const { t } = useTranslation('walletDetail');
  const navigation = useNavigation();
  const isHomeWallet = currency === HOME_CURRENCY;
  const isEmpty = Big(balance).lte(0);

  function handleAddMoney(): void {
    if (isHomeWallet) {
      navigation.navigate('Load');
    } else {
      navigation.navigate('Swap', {
        fromCurrency: HOME_CURRENCY,
        toCurrency: currency,
      });
    }
  }

  return (
    <View style={tw`flex-row justify-center`}>
      <QuickAction
        icon={Plus}
        label={t(isHomeWallet ? 'actions.load' : 'actions.topUp')}
        isPrimary
        onPress={handleAddMoney}
      />
      <QuickAction
        icon={ArrowLeftRight}
        label={t('actions.swap')}
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('Swap', { fromCurrency: currency })}
      />
      <QuickAction
        icon={ArrowUpRight}
        label={t('actions.send')}
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('Send', { currency })}
      />
    </View>
  );
}
