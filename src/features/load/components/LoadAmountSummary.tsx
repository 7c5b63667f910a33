import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDollars, formatMoney } from '../../../utils/money';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import type { LimitName } from '../hooks/useLoadAmount';
import type { LoadLimits } from '../hooks/useLoadLimits';
import { TypedAmount } from './TypedAmount';

interface LoadAmountSummaryProps {
  amountText: string;
  limits: LoadLimits | undefined;
  violatedLimit: LimitName | undefined;
}

/** Shows `amountText` with a caption: its error or `violatedLimit`, else the fee and `remainingToday`. */
export function LoadAmountSummary({
  amountText,
  limits,
  violatedLimit,
}: LoadAmountSummaryProps) {
  const { t } = useTranslation('load');
  const { tw } = useTheme();
  const feeText =
    limits &&
    t('feeAndRemaining', {
      fee: formatMoney(limits.fee, HOME_CURRENCY),
      remaining: formatDollars(limits.remainingToday),
    });
  const limitText =
    limits &&
    violatedLimit &&
    t(`limits.${violatedLimit}`, {
      limit: formatDollars(limits[violatedLimit]),
    });
  const typingError = getTypingError(parseAmount(amountText, HOME_CURRENCY));
  // A partly typed amount is below `minAmount`, so that violation is not styled as an error.
  const isInvalid =
    typingError !== undefined ||
    (violatedLimit !== undefined && violatedLimit !== 'minAmount');
  useAnnouncement(typingError ?? limitText);

  return (
    <View>
      <TypedAmount amountText={amountText} isInvalid={isInvalid} />
      <AppText
        variant="caption"
        color={isInvalid ? 'danger' : 'text-muted'}
        style={tw`min-h-4.5 text-center`}
      >
        {typingError ?? limitText ?? feeText}
      </AppText>
    </View>
  );
}
