import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  AppText,
  CurrencyFlag,
  MoneyText,
  Touchable,
} from '../../../components';
import { fonts, useTheme } from '../../../theme';
import { getBalanceColor } from '../../wallets';
import type { Wallet } from '../../wallets';

// Below this width, a four-digit balance needs smaller text and padding to fit.
const NARROW_TILE_WIDTH = 105;

interface WalletTileProps {
  wallet: Wallet;
  minWidth: number;
}

export function WalletTile({ wallet, minWidth }: WalletTileProps) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { balance, currency } = wallet;
  const isNarrow = minWidth < NARROW_TILE_WIDTH;

  return (
    <Touchable
      onPress={() => navigation.navigate('WalletDetail', { currency })}
      style={[
        tw`gap-2 rounded-2xl bg-surface p-3`,
        isNarrow && tw`px-2.5`,
        { minWidth },
      ]}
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
        variant={isNarrow ? 'badge' : 'body'}
        color={getBalanceColor(wallet)}
        style={{ fontFamily: fonts.semibold }}
      />
    </Touchable>
  );
}
