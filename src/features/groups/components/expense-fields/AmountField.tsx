import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STALE_TIMES_MS } from '../../../../api';
import { AmountPanel, BottomSheet } from '../../../../components';
import { useDisclosure } from '../../../../hooks';
import { HOME_CURRENCY } from '../../../../utils/currencies';
import { formatAmount, formatMoney } from '../../../../utils/money';
import { normalizeNumber } from '../../../../utils/numberText';
import { getTypingError } from '../../../../utils/parseAmount';
import { CurrencyPicker, useRates } from '../../../rates';
import { useCurrencyChangeWarning } from '../../../wallets';
import {
  estimateAmountAUD,
  getShareFormat,
  parseDraftAmount,
} from '../../expenseDraft';
import type { ExpenseDraft } from '../../expenseDraft';
import { useCurrencyLookup } from '../../hooks/useCurrencyLookup';
import { useDraft } from '../../hooks/useExpenseForm';

interface AmountFieldProps {
  isReadOnly: boolean;
}

export function AmountField({ isReadOnly }: AmountFieldProps) {
  const { t } = useTranslation(['expenses', 'rates']);
  const { setValue, clearErrors } = useFormContext<ExpenseDraft>();
  const { field, formState } = useController<ExpenseDraft>({
    name: 'amount',
    rules: { deps: 'shares' },
  });
  const draft = useDraft();
  const [initialCurrency] = useState(draft.currency);
  const { code } = draft.currency;
  const { warning, recordCurrencyChange } = useCurrencyChangeWarning(
    code,
    draft.amount
  );
  const { data: rates = [] } = useRates(STALE_TIMES_MS.hour);
  const lookUpCurrency = useCurrencyLookup();
  const picker = useDisclosure();

  const parsedAmount = parseDraftAmount(draft.amount, draft.currency);
  const fieldError = formState.errors.amount ?? formState.errors.currency;
  const amountAUD =
    code === HOME_CURRENCY ? undefined : estimateAmountAUD(draft);
  const estimate =
    amountAUD &&
    t('form.estimate', { amount: formatMoney(amountAUD, HOME_CURRENCY) });

  function handleSelect(newCode: string): void {
    picker.close();
    if (newCode !== code) {
      // With three decimals, a typed "1,250" would become 1.25.
      const amount = normalizeNumber(draft.amount, draft.currency);
      setValue('amount', amount);
      setValue(
        'shares',
        draft.shares.map((share) => ({
          ...share,
          text: normalizeNumber(share.text, getShareFormat(draft)),
        }))
      );
      recordCurrencyChange(newCode, amount);
      // A saved expense that returns to its own currency keeps its fixed rate.
      setValue(
        'currency',
        newCode === initialCurrency.code
          ? initialCurrency
          : lookUpCurrency(newCode)
      );
      setValue('unitsPerAUD', '');
      clearErrors();
    }
  }

  return (
    <>
      <AmountPanel
        label={t('form.amount')}
        caption={isReadOnly ? t('form.purchaseCaption') : estimate}
        currency={code}
        numberFormat={draft.currency}
        amountText={draft.amount}
        formattedText={
          parsedAmount.amount && formatAmount(parsedAmount.amount, code)
        }
        error={fieldError?.message ?? getTypingError(parsedAmount)}
        warning={warning}
        isDisabled={isReadOnly || formState.isSubmitting}
        autoFocus={formState.defaultValues?.amount === ''}
        onAmountTextChange={field.onChange}
        onCurrencyPress={isReadOnly ? undefined : picker.open}
      />
      <BottomSheet
        isVisible={picker.isOpen}
        title={t('rates:picker.title')}
        isFullHeight
        isScrollable={false}
        onClose={picker.close}
      >
        <CurrencyPicker
          currencies={[HOME_CURRENCY, ...rates.map((rate) => rate.currency)]}
          selectedCurrency={code}
          onSelect={handleSelect}
        />
      </BottomSheet>
    </>
  );
}
