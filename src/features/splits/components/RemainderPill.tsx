import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components';
import { useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/money';

interface RemainderPillProps {
  /** The total minus the sum of the shares. Nothing renders while it is undefined. */
  remainder: Big | undefined;
  currency: string;
  /** Only a currency with no wallet needs it. */
  decimalPlaces?: number;
  hasInvalidShare: boolean;
}

export function RemainderPill({
  remainder,
  currency,
  decimalPlaces,
  hasInvalidShare,
}: RemainderPillProps) {
  const { t } = useTranslation('splits');
  const { tw } = useTheme();
  if (remainder === undefined) {
    return null;
  }

  const amount = formatMoney(remainder.abs().toFixed(decimalPlaces), currency);
  return (
    <View aria-live="polite" style={tw`items-center`}>
      {remainder.gt(0) && (
        <Pill color="warning" label={t('create.unallocated', { amount })} />
      )}
      {remainder.lt(0) && (
        <Pill color="danger" label={t('create.overallocated', { amount })} />
      )}
      {remainder.eq(0) && hasInvalidShare && (
        <Pill color="warning" label={t('create.missingShare')} />
      )}
      {remainder.eq(0) && !hasInvalidShare && (
        <Pill color="success" label={t('create.fullyAllocated')} />
      )}
    </View>
  );
}
