import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { AppText, LargeAmount, TextButton } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { RateAgeCaption } from '../../wallets';
import type { RateQueryState } from '../../wallets';
import { getTripHeadline } from '../tripBudget';
import type { TripDetail } from '../types';
import { BudgetProgress } from './BudgetProgress';

interface TripBudgetSummaryProps {
  trip: TripDetail;
  query: RateQueryState;
}

/** The trip's main amount and its budget, for a RowGroup. */
export function TripBudgetSummary({ trip, query }: TripBudgetSummaryProps) {
  const { t } = useTranslation(['trips', 'tripProgress', 'wallets']);
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { kind, amountAUD, rateFreshness, ...amountProps } =
    getTripHeadline(trip);
  const laterAllowanceAUD = trip.pace?.todayBudget?.laterAllowanceAUD;

  return (
    <>
      <View style={tw`mt-2 flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" color="text-muted">
          {t(`headlines.${kind}`)}
        </AppText>
        {amountAUD !== undefined && (
          <AppText variant="badge">
            {t('wallets:approximately', {
              amount: formatMoney(amountAUD, HOME_CURRENCY),
            })}
          </AppText>
        )}
      </View>
      <LargeAmount {...amountProps} align="left" />
      {kind === 'overToday' && laterAllowanceAUD && (
        <AppText variant="caption" style={tw`pb-2`}>
          {t('tripProgress:today.laterAllowance', {
            amount: formatMoney(laterAllowanceAUD, HOME_CURRENCY),
          })}
        </AppText>
      )}
      <RateAgeCaption
        values={[{ rateFreshness }]}
        query={query}
        style={tw`pb-2`}
      />
      <BudgetProgress trip={trip} />
      {trip.budgetAUD === null && trip.state !== 'ended' && (
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          {kind === 'spentToday' && (
            <AppText variant="caption" color="text-muted">
              {t('budget.spentInAll', {
                amount: formatMoney(trip.spentAUD, HOME_CURRENCY),
              })}
            </AppText>
          )}
          <TextButton
            label={t('budget.add')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('TripForm', { trip })}
          />
        </View>
      )}
    </>
  );
}
