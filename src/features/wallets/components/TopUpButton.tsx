import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { Button } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useOpenTopUp } from '../hooks/useOpenTopUp';

interface TopUpButtonProps {
  currency: WalletCurrency;
}

/** The top-up's receipt returns to the payment. */
export function TopUpButton({ currency }: TopUpButtonProps) {
  const { t } = useTranslation('send', { keyPrefix: 'topUp' });
  const openTopUp = useOpenTopUp(currency);
  const isHomeWallet = currency === HOME_CURRENCY;

  return (
    <Button
      label={isHomeWallet ? t('load') : t('swap', { currency })}
      variant="secondary"
      requiresConnection
      onPress={openTopUp}
    />
  );
}
