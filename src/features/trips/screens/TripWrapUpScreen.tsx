import { useTranslation } from 'react-i18next';
import {
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { SendHomeButton } from '../../wallets';
import { CategoryBreakdown } from '../components/CategoryBreakdown';
import { WrapUpChecklist } from '../components/WrapUpChecklist';
import { WrapUpSummary } from '../components/WrapUpSummary';
import { useTrip, useTripWrapUp } from '../hooks/useTrip';
import { useUnexpiredTrip } from '../hooks/useUnexpiredTrip';
import { getSummaryPhase } from '../tripSummary';

export function TripWrapUpScreen({ route }: StackScreenProps<'TripWrapUp'>) {
  const { t } = useTranslation('tripProgress');
  const { tw } = useTheme();
  const { tripId } = route.params;
  const tripQuery = useTrip(tripId);
  const unexpiredTrip = useUnexpiredTrip(tripQuery.data, tripQuery);
  const wrapUpQuery = useTripWrapUp(tripId);
  const phase = tripQuery.data ? getSummaryPhase(tripQuery.data) : 'ended';

  return (
    <Screen
      title={t(`summary.titles.${phase}`)}
      query={wrapUpQuery}
      footer={
        <SendHomeButton wallets={wrapUpQuery.data?.leftoverWallets ?? []} />
      }
    >
      <QueryContent
        query={{ ...tripQuery, data: unexpiredTrip }}
        skeleton={
          <>
            <Skeleton style={tw`h-60`} />
            <SkeletonRows />
          </>
        }
      >
        {(trip) => (
          <>
            <WrapUpSummary trip={trip} />
            <QueryContent query={wrapUpQuery}>
              {(wrapUp) => (
                <WrapUpChecklist
                  trip={trip}
                  wrapUp={wrapUp}
                  query={wrapUpQuery}
                />
              )}
            </QueryContent>
            {trip.categories.length > 0 && (
              <CategoryBreakdown categories={trip.categories} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
