import { useNavigation } from '@react-navigation/native';
import type { WalletCurrency } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';

/** Returns a function that opens the flow that adds money to the wallet in `currency`. */
export function useOpenTopUp(
  currency: WalletCurrency,
  amount?: string
): () => void {
  const navigation = useNavigation();
  return () =>
    currency === HOME_CURRENCY
      ? navigation.navigate('Load', { amount })
      : navigation.navigate('Swap', {
          toCurrency: currency,
          buyAmount: amount,
        });
}
