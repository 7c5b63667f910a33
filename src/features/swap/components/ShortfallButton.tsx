import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import type { Wallet } from '../../wallets';

interface ShortfallButtonProps {
  wallet: Wallet;
  /** Above the balance of `wallet`. */
  sellAmount: string;
  onSellAll: () => void;
}

/** Offers to load what the AUD wallet lacks, or to sell another wallet's whole balance. */
export function ShortfallButton({
  wallet: { balance, currency },
  sellAmount,
  onSellAll,
}: ShortfallButtonProps) {
  const { t } = useTranslation('swap');
  const navigation = useNavigation();

  if (currency === HOME_CURRENCY) {
    const shortfall = Big(sellAmount).minus(balance).toFixed(2);
    return (
      <Button
        label={t('loadShortfall', { amount: formatMoney(shortfall, currency) })}
        variant="secondary"
        requiresConnection
        onPress={() => navigation.navigate('Load', { amount: shortfall })}
      />
    );
  }
  if (Big(balance).eq(0)) {
    return null;
  }
  return (
    <Button
      label={t('sellAll', { amount: formatMoney(balance, currency) })}
      variant="secondary"
      onPress={onSellAll}
    />
  );
}
