import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { Button } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useOpenTopUp } from '../hooks/useOpenTopUp';

interface TopUpButtonProps {
  currency: WalletCurrency;
  /** What the wallet lacks. The flow opens with it filled in. */
  amount: string;
}

/** Opens Load or Swap for `currency`. Closing that flow's receipt returns to this screen. */
export function TopUpButton({ currency, amount }: TopUpButtonProps) {
  const { t } = useTranslation('wallets', { keyPrefix: 'topUp' });
  const openTopUp = useOpenTopUp(currency, amount);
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
