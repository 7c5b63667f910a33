import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ProgressBar } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDollars, formatMoney } from '../../../utils/money';
import { isOverBudget } from '../tripBudget';
import type { Trip } from '../types';

interface BudgetProgressProps {
  trip: Trip;
}

/** Renders nothing for a trip with no budget. */
export function BudgetProgress({ trip }: BudgetProgressProps) {
  const { t } = useTranslation('trips');
  const { tw } = useTheme();
  const { spentAUD, budgetAUD } = trip;
  if (budgetAUD === null) {
    return null;
  }
  return (
    <View style={tw`gap-2 pb-2.5 pt-1`}>
      <ProgressBar
        fraction={Big(spentAUD).div(budgetAUD).toNumber()}
        color={isOverBudget(trip) ? 'warning' : 'accent'}
      />
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" color="text-muted">
          {t('budget.spent', { amount: formatMoney(spentAUD, HOME_CURRENCY) })}
        </AppText>
        <AppText variant="caption" color="text-muted">
          {t('budget.total', { amount: formatDollars(budgetAUD) })}
        </AppText>
      </View>
    </View>
  );
}
