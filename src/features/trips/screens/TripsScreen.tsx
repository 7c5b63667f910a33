import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  Section,
  Skeleton,
} from '../../../components';
import type { ItemNeighbours } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { TripTile } from '../components/TripTile';
import { useTrips } from '../hooks/useTrips';
import { useDayNumberLookup } from '../hooks/useUnexpiredTrip';
import type { Trip } from '../types';

export function TripsScreen({ navigation }: StackScreenProps<'Trips'>) {
  const { t } = useTranslation('trips');
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const tripsQuery = useTrips();
  const lookUpDayNumber = useDayNumberLookup();

  function handleCreate(): void {
    navigation.navigate('TripForm');
  }

  function renderTrip(trip: Trip, { previousItem }: ItemNeighbours<Trip>) {
    return (
      <View style={tw`pb-3`}>
        {trip.state !== previousItem?.state && (
          <Section title={t(`states.${trip.state}`)} />
        )}
        <TripTile trip={{ ...trip, dayNumber: lookUpDayNumber(trip) }} />
      </View>
    );
  }

  return (
    <Screen
      title={t('title')}
      headerAction={
        <IconButton
          icon={Plus}
          label={t('form.createTitle')}
          isDisabled={isOffline}
          onPress={handleCreate}
        />
      }
      query={tripsQuery}
      isScrollable={false}
    >
      <PagedList
        query={tripsQuery}
        renderItem={renderTrip}
        skeleton={
          <>
            <Skeleton style={tw`mt-3 h-5 w-20`} />
            <Skeleton style={tw`h-29`} />
            <Skeleton style={tw`h-29`} />
          </>
        }
        emptyState={
          <EmptyState
            icon={Luggage}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('create'),
              requiresConnection: true,
              onPress: handleCreate,
            }}
          />
        }
      />
    </Screen>
  );
}
