import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  IconButton,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { TripOverview } from '../components/TripOverview';
import { useTrip } from '../hooks/useTrip';

export function TripDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TripDetail'>) {
  const { t } = useTranslation('trips');
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const tripQuery = useTrip(route.params.tripId);

  return (
    <Screen
      title={t('detailTitle')}
      headerAction={
        tripQuery.data && (
          <IconButton
            icon={Pencil}
            label={t('edit')}
            isDisabled={isOffline}
            onPress={() =>
              navigation.navigate('TripForm', { trip: tripQuery.data })
            }
          />
        )
      }
      query={tripQuery}
      isScrollable={false}
    >
      <QueryContent
        query={tripQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-52`} />
            <Skeleton style={tw`h-35`} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {(trip) => <TripOverview fetchedTrip={trip} tripQuery={tripQuery} />}
      </QueryContent>
    </Screen>
  );
}
