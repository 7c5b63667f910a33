import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { Button } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';

interface TopUpButtonProps {
  currency: WalletCurrency;
}

/** Opens the flow that adds money to the wallet in `currency`. Its receipt returns to the payment. */
export function TopUpButton({ currency }: TopUpButtonProps) {
  const { t } = useTranslation('send', { keyPrefix: 'topUp' });
  const navigation = useNavigation();
  const isHomeWallet = currency === HOME_CURRENCY;

  function handlePress(): void {
    if (isHomeWallet) {
      navigation.navigate('Load');
    } else {
      navigation.navigate('Swap', { toCurrency: currency });
    }
  }

  return (
    <Button
      label={isHomeWallet ? t('load') : t('swap', { currency })}
      variant="secondary"
      requiresConnection
      onPress={handlePress}
    />
  );
}
