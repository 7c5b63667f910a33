import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, PickerRow } from '../../../../components';
import { useTheme } from '../../../../theme';
import { HOME_CURRENCY } from '../../../../utils/currencies';
import { formatIsoDate } from '../../../../utils/dates';
import { formatRate, formatRateValue } from '../../../../utils/money';
import { parseCustomRate } from '../../expenseDraft';
import { useDraft } from '../../hooks/useExpenseForm';

const MAX_RATE_LENGTH = 10;

interface RateFieldProps {
  isReadOnly: boolean;
}

/** The rate of a foreign expense. Pressing it shows the input that overrides it. */
export function RateField({ isReadOnly }: RateFieldProps) {
  const { t } = useTranslation('expenses');
  const { tw } = useTheme();
  const draft = useDraft();
  const [isExpanded, setIsExpanded] = useState(false);
  const { code, isRateFixed, unitsPerAUD } = draft.currency;
  if (code === HOME_CURRENCY) {
    return null;
  }

  // The phone has no rates of earlier days.
  const isRateKnown = isRateFixed || draft.date >= formatIsoDate(new Date());
  const rate = parseCustomRate(draft) ?? (isRateKnown ? unitsPerAUD : null);
  return (
    <>
      <PickerRow
        label={t('form.rate')}
        value={
          rate ? formatRate(rate, HOME_CURRENCY, code) : t('form.dailyRate')
        }
        isReadOnly={isReadOnly}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {(isExpanded || draft.unitsPerAUD !== '') && (
        <View style={tw`pb-2.5 pt-2`}>
          <FormTextField
            numberFormat={{ referenceRate: unitsPerAUD }}
            name="unitsPerAUD"
            label={t('form.customRate', { currency: code })}
            hint={t('form.customRateHint')}
            placeholder={unitsPerAUD ? formatRateValue(unitsPerAUD) : undefined}
            maxLength={MAX_RATE_LENGTH}
            autoFocus={isExpanded}
          />
        </View>
      )}
    </>
  );
}
