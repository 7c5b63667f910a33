import { View } from 'react-native';
import { fonts, textStyles, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import {
  formatMoney,
  formatSignedMoney,
  formatSpokenMoney,
} from '../../utils/money';
import type { Amount } from '../../utils/money';
import { AppText } from '../AppText';
import { useFittedFontSize } from './useFittedFontSize';

const MINOR_TEXT_SCALE = 0.48;

interface LargeAmountProps {
  amount: Amount;
  currency: string;
  isSigned?: boolean;
  /** Small text after the amount, such as the currency code. */
  suffix?: string;
  color?: ColorName;
  /** Of the decimals and `suffix`. */
  minorColor?: ColorName;
  align?: 'center' | 'left';
}

/** A screen's main amount, with small decimals. A long amount shrinks to stay on one line. */
export function LargeAmount({
  amount,
  currency,
  isSigned = false,
  suffix,
  color,
  minorColor = 'text-muted',
  align = 'center',
}: LargeAmountProps) {
  const { tw } = useTheme();
  const [wholeText = '', decimals] = (
    isSigned ? formatSignedMoney : formatMoney
  )(amount, currency).split('.');
  const minorText =
    (decimals ? `.${decimals}` : '') + (suffix ? ` ${suffix}` : '');
  const { fontSize, onLayout } = useFittedFontSize(
    wholeText.length + minorText.length * MINOR_TEXT_SCALE,
    textStyles.amount.fontSize
  );
  const minorStyle = {
    fontFamily: fonts.semibold,
    fontSize: fontSize * MINOR_TEXT_SCALE,
    letterSpacing: 0,
  };

  return (
    <View onLayout={onLayout} style={tw`self-stretch`}>
      <AppText
        variant="amount"
        color={color}
        aria-label={formatSpokenMoney(amount, currency)}
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize, textAlign: align }}
      >
        {wholeText}
        <AppText
          variant="amount"
          color={minorColor}
          allowFontScaling={false}
          style={minorStyle}
        >
          {minorText}
        </AppText>
      </AppText>
    </View>
  );
}
