import { useNavigation } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, Section } from '../../../components';
import { useCurrentTrip, useNextTrip } from '../hooks/useTrips';
import { TodayPanel } from './TodayPanel';
import { TripTile } from './TripTile';
import { WrapUpRow } from './WrapUpRow';

/** Shows the current trip, else the next one, else a row that creates a trip. */
export function CurrentTripPanel() {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const currentTripQuery = useCurrentTrip();
  const { data: currentTrip, isPending } = currentTripQuery;
  const nextTripQuery = useNextTrip();
  const nextTrip = nextTripQuery.data?.trip;
  const hasNoTrips = nextTripQuery.data?.hasTrips === false;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Trips'),
  };

  if (currentTrip?.state === 'active') {
    return <TodayPanel fetchedTrip={currentTrip} query={currentTripQuery} />;
  }
  if (currentTrip) {
    return (
      <Section title={t('home.ended')} action={seeAllAction}>
        <TripTile trip={currentTrip} />
        <RowGroup>
          <WrapUpRow tripId={currentTrip.id} />
        </RowGroup>
      </Section>
    );
  }
  if (isPending || nextTripQuery.isPending) {
    return null;
  }
  if (nextTrip) {
    return (
      <Section title={t('home.upcoming')} action={seeAllAction}>
        <TripTile trip={nextTrip} />
      </Section>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={t(hasNoTrips ? 'create' : 'title')}
        subtitle={t('home.hint')}
        leading={<IconBadge icon={Luggage} />}
        onPress={() => navigation.navigate(hasNoTrips ? 'TripForm' : 'Trips')}
      />
    </RowGroup>
  );
}
