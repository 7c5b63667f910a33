import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountPanel, Chip, ChipRow, Footnote } from '../../../components';
import {
  HOME_CURRENCY,
  WALLET_CURRENCY_FORMATS,
} from '../../../utils/currencies';
import { formatDollars } from '../../../utils/money';

const SUGGESTED_LIMITS = ['100', '250', '500'];

/** Edits the form's `dailyLimitAUD` value. */
export function DailyLimitField() {
  const { t } = useTranslation('cards', { keyPrefix: 'dailyLimit' });
  const { field, fieldState, formState } = useController({
    name: 'dailyLimitAUD',
  });

  return (
    <>
      <AmountPanel
        label={t('field')}
        currency={HOME_CURRENCY}
        numberFormat={WALLET_CURRENCY_FORMATS[HOME_CURRENCY]}
        amountText={field.value}
        error={fieldState.error?.message}
        isDisabled={formState.isSubmitting}
        autoFocus
        onAmountTextChange={field.onChange}
      />
      <ChipRow>
        {SUGGESTED_LIMITS.map((limit) => (
          <Chip
            key={limit}
            label={formatDollars(limit)}
            isSelected={limit === field.value}
            isDisabled={formState.isSubmitting}
            onPress={() => field.onChange(limit)}
          />
        ))}
      </ChipRow>
      <Footnote text={t('resetTime')} />
    </>
  );
}
