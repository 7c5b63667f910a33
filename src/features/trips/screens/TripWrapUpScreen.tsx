import { useTranslation } from 'react-i18next';
import { QueryContent, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { SendHomeButton } from '../../wallets';
import { WrapUpChecklist } from '../components/WrapUpChecklist';
import { WrapUpSummary } from '../components/WrapUpSummary';
import { useTrip, useTripWrapUp } from '../hooks/useTrip';

export function TripWrapUpScreen({ route }: StackScreenProps<'TripWrapUp'>) {
  const { t } = useTranslation('trips');
  const { tripId } = route.params;
  const trip = useTrip(tripId).data;
  const wrapUpQuery = useTripWrapUp(tripId);

  return (
    <Screen
      title={t('wrapUp.title')}
      query={wrapUpQuery}
      footer={
        <SendHomeButton wallets={wrapUpQuery.data?.leftoverWallets ?? []} />
      }
    >
      {trip && <WrapUpSummary trip={trip} />}
      <QueryContent query={wrapUpQuery}>
        {(wrapUp) => <WrapUpChecklist wrapUp={wrapUp} query={wrapUpQuery} />}
      </QueryContent>
    </Screen>
  );
}
