import { CurrencyFlag, SearchableOptionList } from '../../../components';
import { getCurrencyName, isWalletCurrency } from '../../../utils/currencies';

interface CurrencyPickerProps {
  currencies: readonly string[];
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

/** Lists `selectedCurrency` first, then the wallet currencies. Its parent sets `isScrollable={false}`. */
export function CurrencyPicker({
  currencies,
  selectedCurrency,
  onSelect,
}: CurrencyPickerProps) {
  const sortedCurrencies = new Set([
    ...currencies.filter((currency) => currency === selectedCurrency),
    ...currencies.filter(isWalletCurrency),
    ...currencies,
  ]);
  return (
    <SearchableOptionList
      codeType="currency"
      options={[...sortedCurrencies].map((currency) => ({
        value: currency,
        label: currency,
        description: getCurrencyName(currency),
        leading: <CurrencyFlag currency={currency} />,
      }))}
      selectedValue={selectedCurrency}
      onSelect={onSelect}
    />
  );
}
