import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, Section } from '../../../components';
import { tw } from '../../../theme';
import type { RateQueryState } from '../../wallets';
import type { TripDetail } from '../types';
import { CashRows } from './CashRows';
import { CategoryBreakdown } from './CategoryBreakdown';
import { DepositsRow } from './DepositsRow';
import { SpendingChartPanel } from './SpendingChartPanel';
import { SuggestedBookings } from './SuggestedBookings';
import { TripCostList } from './TripCostList';
import { TripGroups } from './TripGroups';
import { TripLinks } from './TripLinks';
import { TripSummaryPanel } from './TripSummaryPanel';

interface TripOverviewProps {
  trip: TripDetail;
  tripQuery: RateQueryState;
}

export function TripOverview({ trip, tripQuery }: TripOverviewProps) {
  const { t } = useTranslation('tripCosts');
  const hasStarted = trip.state !== 'upcoming';
  const hasSpending = trip.categories.length > 0;
  const hasDepositsOrCash =
    Big(trip.depositAUD).gt(0) || trip.cashBalances.length > 0;

  return (
    <TripCostList
      tripId={trip.id}
      header={
        <View style={tw`gap-3`}>
          <TripSummaryPanel trip={trip} query={tripQuery} />
          {hasDepositsOrCash && (
            <RowGroup>
              <DepositsRow trip={trip} />
              <CashRows trip={trip} />
            </RowGroup>
          )}
          <TripGroups tripId={trip.id} />
          <SuggestedBookings tripId={trip.id} />
          {hasStarted && hasSpending && <SpendingChartPanel trip={trip} />}
          {hasSpending && <CategoryBreakdown categories={trip.categories} />}
          {hasStarted && <TripLinks trip={trip} />}
          <Section title={t('title')} />
        </View>
      }
    />
  );
}
