import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement, useErrorAfterTyping } from '../../hooks';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import type { NumberFormat } from '../../utils/numberText';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { CurrencyFlag } from '../graphics/CurrencyFlag';
import { useFieldError } from '../layout/FormScrollView';
import { Surface } from '../layout/Surface';
import { Notice } from '../states/Notice';
import { AmountInput } from './AmountInput';

export interface AmountPanelProps {
  label: string;
  caption?: string;
  currency: string;
  numberFormat: NumberFormat;
  amountText: string;
  /** Shown instead of `amountText` until the input has the focus. */
  formattedText?: string;
  amountColor?: ColorName;
  error?: string;
  warning?: string;
  isDisabled?: boolean;
  autoFocus?: boolean;
  onAmountTextChange: (text: string) => void;
  /** If undefined, the currency cannot be changed. */
  onCurrencyPress?: () => void;
}

/** A currency button beside a large amount input. */
export function AmountPanel({
  label,
  caption,
  currency,
  numberFormat,
  amountText,
  formattedText = amountText,
  amountColor,
  error,
  warning,
  isDisabled,
  autoFocus,
  onAmountTextChange,
  onCurrencyPress,
}: AmountPanelProps) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const shownError = useErrorAfterTyping(error, amountText);
  const fieldRef = useFieldError(shownError);
  useAnnouncement(warning);
  const currencyLabel = (
    <>
      <CurrencyFlag currency={currency} size={28} />
      <AppText variant="button">{currency}</AppText>
    </>
  );

  return (
    <Surface ref={fieldRef} style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText aria-hidden variant="caption" color="text-muted">
          {label}
        </AppText>
        <AppText variant="caption" color="text-muted">
          {caption}
        </AppText>
      </View>
      <View style={tw`flex-row items-center gap-3`}>
        {onCurrencyPress ? (
          <Touchable
            aria-label={t('currencyButton', { label, currency })}
            isDisabled={isDisabled}
            onPress={onCurrencyPress}
            style={tw`min-h-11 flex-row items-center gap-2 rounded-full bg-surface-raised pl-2 pr-3`}
          >
            {currencyLabel}
            <ChevronDown size={16} color={colors['text-muted']} />
          </Touchable>
        ) : (
          <View style={tw`flex-row items-center gap-2`}>{currencyLabel}</View>
        )}
        <AmountInput
          label={label}
          numberFormat={numberFormat}
          value={isFocused ? amountText : formattedText}
          color={shownError ? 'danger' : amountColor}
          readOnly={isDisabled}
          autoFocus={autoFocus}
          onChangeText={onAmountTextChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {shownError !== undefined && (
        <AppText variant="caption" color="danger" style={tw`pb-1 text-right`}>
          {shownError}
        </AppText>
      )}
      {warning !== undefined && <Notice color="warning" message={warning} />}
    </Surface>
  );
}
