import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  CurrencyFlag,
  LargeAmount,
  Surface,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { RateAgeCaption, isOverdrawn, useWallets } from '../../wallets';
import type { Wallet } from '../../wallets';
import { WalletQuickActions } from './WalletQuickActions';

interface WalletBalancePanelProps {
  wallet: Wallet;
}

export function WalletBalancePanel({ wallet }: WalletBalancePanelProps) {
  const { t } = useTranslation('walletDetail');
  const { tw } = useTheme();
  const walletsQuery = useWallets();
  const { balance, balanceAUD, currency } = wallet;

  return (
    <Surface style={tw`gap-4 py-5`}>
      <View style={tw`items-center`}>
        <CurrencyFlag currency={currency} size={48} />
        <AppText
          variant="paragraph"
          color="text-muted"
          style={tw`mt-3 text-center`}
        >
          {t(isOverdrawn(wallet) ? 'overdrawn' : 'available')}
        </AppText>
        <LargeAmount
          amount={balance}
          currency={currency}
          color={isOverdrawn(wallet) ? 'danger' : 'text'}
        />
        {currency !== HOME_CURRENCY && Big(balance).gt(0) && (
          <AppText variant="caption" color="text-muted" style={tw`text-center`}>
            {t('audValue', { amount: formatMoney(balanceAUD, HOME_CURRENCY) })}
          </AppText>
        )}
        <RateAgeCaption
          values={[wallet]}
          query={walletsQuery}
          style={tw`mt-1`}
        />
      </View>
      <WalletQuickActions wallet={wallet} />
    </Surface>
  );
}
