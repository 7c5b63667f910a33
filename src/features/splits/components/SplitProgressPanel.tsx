import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  LargeAmount,
  ProgressBar,
  Surface,
} from '../../../components';
import { useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { getSplitStatus } from '../splitStatus';
import type { Split } from '../types';

interface SplitProgressPanelProps {
  split: Split;
}

export function SplitProgressPanel({ split }: SplitProgressPanelProps) {
  const { t } = useTranslation('splits');
  const { tw } = useTheme();
  const { title, total, paidAmount, currency } = split;
  const status = getSplitStatus(split);

  return (
    <Surface style={tw`px-5`}>
      <AppText variant="paragraph" color="text-muted" style={tw`text-center`}>
        {title}
      </AppText>
      <LargeAmount amount={total} currency={currency} />
      {Big(split.refundedAmount).gt(0) && (
        <AppText variant="caption" color="text-muted" style={tw`text-center`}>
          {t('detail.refunded', {
            amount: formatMoney(split.refundedAmount, currency),
          })}
        </AppText>
      )}
      {!split.isMine && (
        <AppText variant="label" style={tw`text-center`}>
          {t('detail.paidBy', { name: split.ownerName })}
        </AppText>
      )}
      <View style={tw`mt-3 gap-2`}>
        <ProgressBar
          fraction={
            Big(total).eq(0) ? 0 : Big(paidAmount).div(total).toNumber()
          }
          color="success"
        />
        <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
          <AppText variant="caption" color="text-muted">
            {t('detail.covered', { amount: formatMoney(paidAmount, currency) })}
          </AppText>
          <AppText variant="caption" color={status.color}>
            {status.label}
          </AppText>
        </View>
      </View>
    </Surface>
  );
}
