import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Section } from '../../../components';
import { tw } from '../../../theme';
import { TransactionList } from '../../transactions';
import type { RateQueryState } from '../../wallets';
import { useTripTransactions } from '../hooks/useTrip';
import type { TripDetail } from '../types';
import { CategoryBreakdown } from './CategoryBreakdown';
import { SpendingChartPanel } from './SpendingChartPanel';
import { TripGroups } from './TripGroups';
import { TripLinks } from './TripLinks';
import { TripSummaryPanel } from './TripSummaryPanel';

interface TripOverviewProps {
  trip: TripDetail;
  tripQuery: RateQueryState;
}

export function TripOverview({ trip, tripQuery }: TripOverviewProps) {
  const { t } = useTranslation('trips');
  const transactionsQuery = useTripTransactions(trip.id);
  const hasStarted = trip.state !== 'upcoming';
  const hasSpending = trip.categories.length > 0;

  return (
    <TransactionList
      query={transactionsQuery}
      header={
        <View style={tw`gap-3`}>
          <TripSummaryPanel trip={trip} query={tripQuery} />
          <TripGroups tripId={trip.id} />
          {hasStarted && hasSpending && <SpendingChartPanel trip={trip} />}
          {hasSpending && <CategoryBreakdown categories={trip.categories} />}
          {hasStarted && <TripLinks trip={trip} />}
          <Section title={t('purchases.title')} />
        </View>
      }
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title={t('purchases.emptyTitle')}
          message={t('purchases.emptyMessage')}
        />
      }
    />
  );
}
