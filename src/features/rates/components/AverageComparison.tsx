import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';

const LABEL_KEYS_BY_SIGN = {
  '-1': 'belowAverage',
  '0': 'atAverage',
  '1': 'aboveAverage',
} as const;

interface AverageComparisonProps {
  percentAboveAverage: string | null;
}

export function AverageComparison({
  percentAboveAverage,
}: AverageComparisonProps) {
  const { t } = useTranslation('rates');
  if (percentAboveAverage === null) {
    return null;
  }
  const percent = Big(percentAboveAverage);
  return (
    <AppText variant="caption" color={percent.gt(0) ? 'success' : 'text-muted'}>
      {t(LABEL_KEYS_BY_SIGN[percent.cmp(0)], {
        percent: percent.abs().toFixed(1),
      })}
    </AppText>
  );
}
