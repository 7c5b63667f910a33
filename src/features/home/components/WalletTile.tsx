import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { View } from 'react-native';
import {
  AppText,
  CurrencyFlag,
  MoneyText,
  Touchable,
} from '../../../components';
import { fonts, tw } from '../../../theme';
import type { ColorName } from '../../../theme';
import { hasMoney } from '../../wallets';
import type { Wallet } from '../../wallets';

// Below this width, a four-digit balance needs smaller text to fit.
const NARROW_TILE_WIDTH = 105;

interface WalletTileProps {
  wallet: Wallet;
  minWidth: number;
}

function getBalanceColor(wallet: Wallet): ColorName {
  if (Big(wallet.balance).lt(0)) {
    return 'danger';
  }
  return hasMoney(wallet) ? 'text' : 'text-muted';
}

export function WalletTile({ wallet, minWidth }: WalletTileProps) {
  const navigation = useNavigation();
  const { balance, currency } = wallet;

  return (
    <Touchable
      onPress={() => navigation.navigate('WalletDetail', { currency })}
      style={[tw`gap-2 rounded-2xl bg-surface p-3`, { minWidth }]}
    >
      <View style={tw`flex-row items-center gap-1.5`}>
        <CurrencyFlag currency={currency} size={22} />
        <AppText variant="caption" color="text-muted">
          {currency}
        </AppText>
      </View>
      <MoneyText
        amount={balance}
        currency={currency}
        variant={minWidth < NARROW_TILE_WIDTH ? 'badge' : 'body'}
        color={getBalanceColor(wallet)}
        style={{ fontFamily: fonts.semibold }}
      />
    </Touchable>
  );
}
