import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CurrencyFlag, ListRow, MoneyText } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY, getCurrencyName } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { getBalanceColor, hasMoney } from '../walletSelectors';
import type { Wallet } from '../walletSelectors';

interface WalletRowProps {
  wallet: Wallet;
  onPress: () => void;
}

export function WalletRow({ wallet, onPress }: WalletRowProps) {
  const { t } = useTranslation('wallets');
  const { tw } = useTheme();
  const isEmpty = !hasMoney(wallet);

  return (
    <ListRow
      title={wallet.currency}
      titleColor={isEmpty ? 'text-muted' : 'text'}
      subtitle={getCurrencyName(wallet.currency)}
      onPress={onPress}
      leading={
        <View style={isEmpty && tw`opacity-50`}>
          <CurrencyFlag currency={wallet.currency} />
        </View>
      }
      trailing={
        <>
          <MoneyText
            amount={wallet.balance}
            currency={wallet.currency}
            color={getBalanceColor(wallet)}
          />
          {!isEmpty && wallet.currency !== HOME_CURRENCY && (
            <AppText
              variant="caption"
              color="text-muted"
              style={tw`tabular-nums`}
            >
              {t('approximately', {
                amount: formatMoney(wallet.balanceAUD, HOME_CURRENCY),
              })}
            </AppText>
          )}
        </>
      }
    />
  );
}
