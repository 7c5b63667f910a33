import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AmountInput,
  AppText,
  Chip,
  ChipRow,
  CurrencyFlag,
  Surface,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';

const SUGGESTED_LIMITS = ['100', '250', '500'];

interface DailyLimitFieldProps {
  onSubmit: () => void;
}

/** Edits the form's `dailyLimitAUD` value. */
export function DailyLimitField({ onSubmit }: DailyLimitFieldProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'dailyLimit' });
  const { field, fieldState, formState } = useController({
    name: 'dailyLimitAUD',
  });
  const error = fieldState.error?.message;
  useAnnouncement(error);

  return (
    <>
      <Surface style={tw`gap-2`}>
        <View style={tw`flex-row items-center gap-2`}>
          <CurrencyFlag currency={HOME_CURRENCY} size={28} />
          <AppText variant="button">{HOME_CURRENCY}</AppText>
          <AmountInput
            ref={field.ref}
            label={t('field')}
            value={field.value}
            color={error ? 'danger' : 'text'}
            readOnly={formState.isSubmitting}
            autoFocus
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit}
          />
        </View>
        <AppText variant="caption" color={error ? 'danger' : 'text-muted'}>
          {error ?? t('resetTime')}
        </AppText>
      </Surface>
      <ChipRow>
        {SUGGESTED_LIMITS.map((limit) => (
          <Chip
            key={limit}
            label={t('suggestion', { limit })}
            isSelected={limit === field.value}
            isDisabled={formState.isSubmitting}
            onPress={() => field.onChange(limit)}
          />
        ))}
      </ChipRow>
    </>
  );
}
