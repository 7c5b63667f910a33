import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../components';
import { formatRelativeDay } from '../../../utils/dates';
import { formatMoney, formatRate } from '../../../utils/money';
import type { RateTarget } from '../hooks/useRateTargets';

const OUTCOME_BADGES = {
  swapped: { icon: ArrowLeftRight, color: 'success' },
  notified: { icon: BellRing, color: 'success' },
  insufficient_funds: { icon: TriangleAlert, color: 'warning' },
  cap_exceeded: { icon: TriangleAlert, color: 'warning' },
  account_unavailable: { icon: TriangleAlert, color: 'warning' },
  cancelled: { icon: X, color: 'text-muted' },
} as const;

interface EndedTargetRowProps {
  target: RateTarget;
}

/** Opens the swap that the target made, or else a new swap of its pair. */
export function EndedTargetRow({ target }: EndedTargetRowProps) {
  const { t } = useTranslation('rateTargets');
  const navigation = useNavigation();
  const { fromCurrency, toCurrency, state, endedAt, transactionId } = target;
  if (state === 'active' || endedAt === null) {
    return null;
  }
  const outcome = target.isCapExceeded ? 'cap_exceeded' : state;

  function handlePress(): void {
    if (transactionId === null) {
      navigation.navigate('Swap', { fromCurrency, toCurrency });
    } else {
      navigation.navigate('TransactionDetail', { transactionId });
    }
  }

  return (
    <ListRow
      title={formatRate(
        target.reachedRate ?? target.targetRate,
        fromCurrency,
        toCurrency
      )}
      subtitle={t(`outcomes.${outcome}`, {
        amount: formatMoney(target.sellAmount ?? '0', fromCurrency),
        fromCurrency,
        day: formatRelativeDay(endedAt),
      })}
      leading={<IconBadge {...OUTCOME_BADGES[outcome]} />}
      onPress={state === 'cancelled' ? undefined : handlePress}
    />
  );
}
