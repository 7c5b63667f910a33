import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import { AppText, MoneyRow, ProgressBar, RowGroup } from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

interface DailyCapPanelProps {
  limits: Schemas['SendLimits'];
}

export function DailyCapPanel({
  limits: { dailyCapAUD, remainingTodayAUD, resetsAt },
}: DailyCapPanelProps) {
  const { t } = useTranslation('send');
  return (
    <RowGroup>
      <MoneyRow label={t('amount.capLabel')} amount={remainingTodayAUD} />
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
