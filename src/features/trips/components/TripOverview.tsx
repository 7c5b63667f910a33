import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, Section } from '../../../components';
import { useTheme } from '../../../theme';
import { useUnexpiredTrip } from '../hooks/useUnexpiredTrip';
import type { TripQueryState } from '../hooks/useUnexpiredTrip';
import type { TripDetail } from '../types';
import { CashRows } from './CashRows';
import { CategoryBreakdown } from './CategoryBreakdown';
import { DepositsRow } from './DepositsRow';
import { PaceNotice } from './PaceNotice';
import { SpendingChartPanel } from './SpendingChartPanel';
import { SuggestedBookings } from './SuggestedBookings';
import { TripBudgetSummary } from './TripBudgetSummary';
import { TripChecklist } from './TripChecklist';
import { TripCostList } from './TripCostList';
import { TripGroups } from './TripGroups';
import { TripLinks } from './TripLinks';
import { TripTitleRow } from './TripTitleRow';

interface TripOverviewProps {
  fetchedTrip: TripDetail;
  tripQuery: TripQueryState;
}

export function TripOverview({ fetchedTrip, tripQuery }: TripOverviewProps) {
  const { t } = useTranslation('tripCosts');
  const { tw } = useTheme();
  const trip = useUnexpiredTrip(fetchedTrip, tripQuery);
  const hasStarted = trip.state !== 'upcoming';
  const hasSpending = trip.categories.length > 0;
  const hasDepositsOrCash =
    Big(trip.depositAUD).gt(0) || trip.cashBalances.length > 0;

  return (
    <TripCostList
      tripId={trip.id}
      header={
        <View style={tw`gap-3`}>
          {hasStarted ? (
            <>
              <RowGroup>
                <TripTitleRow trip={trip} />
                <TripBudgetSummary trip={trip} query={tripQuery} />
              </RowGroup>
              <PaceNotice trip={trip} />
              {hasSpending && <SpendingChartPanel trip={trip} />}
              <SuggestedBookings tripId={trip.id} />
            </>
          ) : (
            <>
              <TripChecklist trip={trip} />
              <SuggestedBookings tripId={trip.id} />
              <RowGroup>
                <TripBudgetSummary trip={trip} query={tripQuery} />
              </RowGroup>
            </>
          )}
          {hasDepositsOrCash && (
            <RowGroup>
              <DepositsRow trip={trip} />
              <CashRows trip={trip} />
            </RowGroup>
          )}
          <TripGroups tripId={trip.id} />
          {hasSpending && <CategoryBreakdown categories={trip.categories} />}
          {hasStarted && <TripLinks trip={trip} />}
          <Section title={t('title')} />
        </View>
      }
    />
  );
}
