import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { CurrencyPicker, useRates } from '../../rates';
import {
  usePriceCurrency,
  useSetPriceCurrency,
} from '../hooks/usePriceCurrency';

export function PriceCurrencyScreen({
  navigation,
}: StackScreenProps<'PriceCurrency'>) {
  const { t } = useTranslation('rates');
  const { data: rates = [] } = useRates();
  const selectedCurrency = usePriceCurrency();
  const { mutate: setPriceCurrency } = useSetPriceCurrency();

  function handleSelect(currency: string): void {
    setPriceCurrency(currency);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('picker.title')}
      headerVariant="close"
      isScrollable={false}
    >
      <CurrencyPicker
        currencies={rates.map(({ currency }) => currency)}
        selectedCurrency={selectedCurrency}
        onSelect={handleSelect}
      />
    </Screen>
  );
}
