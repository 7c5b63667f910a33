import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { sumBalancesAUD } from '../walletSelectors';
import type { Wallet } from '../walletSelectors';

interface SendHomeButtonProps {
  wallets: readonly Wallet[];
}

/** Opens Withdraw with `wallets` selected. Renders nothing if they are worth nothing. */
export function SendHomeButton({ wallets }: SendHomeButtonProps) {
  const { t } = useTranslation('withdraw');
  const navigation = useNavigation();
  const totalAUD = sumBalancesAUD(wallets);
  if (totalAUD.lte(0)) {
    return null;
  }
  const currencies = wallets.map(({ currency }) => currency);
  return (
    <Button
      label={t('sendHome', { amount: formatMoney(totalAUD, HOME_CURRENCY) })}
      requiresConnection
      onPress={() => navigation.navigate('Withdraw', { currencies })}
    />
  );
}
