import { useTheme } from '../../theme';
import {
  formatMoney,
  formatSignedMoney,
  formatSpokenMoney,
} from '../../utils/money';
import type { Amount } from '../../utils/money';
import { AppText } from '../AppText';
import type { AppTextProps } from '../AppText';

interface MoneyTextProps extends AppTextProps {
  amount: Amount;
  currency: string;
  isSigned?: boolean;
}

export function MoneyText({
  amount,
  currency,
  isSigned = false,
  style,
  ...textProps
}: MoneyTextProps) {
  const { tw } = useTheme();

  return (
    <AppText
      aria-label={formatSpokenMoney(amount, currency)}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[tw`tabular-nums`, style]}
      {...textProps}
    >
      {(isSigned ? formatSignedMoney : formatMoney)(amount, currency)}
    </AppText>
  );
}
