import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface CurrencyChange {
  previousCurrency: string;
  currency: string;
  amountText: string;
}

/** The same digits in another currency are another amount, so they warn until they are edited. */
export function useCurrencyChangeWarning(currency: string, amountText: string) {
  const { t } = useTranslation('wallets');
  const [change, setChange] = useState<CurrencyChange>();
  const hasUneditedAmount =
    change?.currency === currency && change.amountText === amountText;

  function recordCurrencyChange(
    newCurrency: string,
    newAmountText = amountText
  ): void {
    if (newCurrency !== currency && amountText !== '') {
      setChange({
        previousCurrency: currency,
        currency: newCurrency,
        amountText: newAmountText,
      });
    }
  }

  return {
    warning: hasUneditedAmount
      ? t('currencyChanged', { ...change })
      : undefined,
    recordCurrencyChange,
  };
}
