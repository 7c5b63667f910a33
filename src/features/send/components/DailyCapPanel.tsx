import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas, WalletCurrency } from '../../../api';
import { AppText, MoneyRow, ProgressBar, RowGroup } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { useUnitsPerAUD } from '../hooks/useUnitsPerAUD';

interface DailyCapPanelProps {
  limits: Schemas['SendLimits'];
  /** The currency that is being sent. */
  currency: WalletCurrency;
}

export function DailyCapPanel({
  limits: { dailyCapAUD, remainingTodayAUD, resetsAt },
  currency,
}: DailyCapPanelProps) {
  const { t } = useTranslation('send');
  const { tw } = useTheme();
  const unitsPerAUD = useUnitsPerAUD(currency);
  return (
    <RowGroup>
      <MoneyRow label={t('amount.capLabel')} amount={remainingTodayAUD} />
      {currency !== HOME_CURRENCY && unitsPerAUD !== undefined && (
        <MoneyRow
          label={t('amount.convertedCapLabel', { currency })}
          amount={Big(remainingTodayAUD)
            .times(unitsPerAUD)
            .round(0, Big.roundDown)}
          currency={currency}
        />
      )}
      <View style={tw`gap-2 pb-2.5`}>
        <ProgressBar
          fraction={Big(remainingTodayAUD).div(dailyCapAUD).toNumber()}
        />
        <AppText variant="caption" color="text-muted">
          {t('amount.capNote', {
            cap: formatMoney(dailyCapAUD, HOME_CURRENCY),
            time: formatTime(resetsAt),
          })}
        </AppText>
      </View>
    </RowGroup>
  );
}
