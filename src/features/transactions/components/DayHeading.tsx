import { isEqual } from 'date-fns/isEqual';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatRelativeDay } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import type { DayTotal } from '../types';

interface DayHeadingProps {
  /** Any instant of the day. */
  timestamp: string;
  dayTotals: DayTotal[];
  isFirst: boolean;
}

export function DayHeading({ timestamp, dayTotals, isFirst }: DayHeadingProps) {
  const { t } = useTranslation('transactions');
  const { tw } = useTheme();
  // A total that was stored in another time zone covers other rows, and matches no day here.
  const total = dayTotals.find(({ startsAt }) =>
    isEqual(startsAt, startOfDay(timestamp))
  );

  return (
    <View
      style={tw.style(
        'flex-row flex-wrap justify-between gap-x-3 px-1 pb-2',
        !isFirst && 'pt-5'
      )}
    >
      <AppText role="heading" variant="caption" color="text-muted">
        {formatRelativeDay(timestamp)}
      </AppText>
      {total && (
        <AppText variant="caption" color="text-muted" style={tw`tabular-nums`}>
          {t('daySpent', {
            amount: formatMoney(total.spentAUD, HOME_CURRENCY),
          })}
        </AppText>
      )}
    </View>
  );
}
