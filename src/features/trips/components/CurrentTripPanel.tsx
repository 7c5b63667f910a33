import { useNavigation } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  MoneyRow,
  RowGroup,
  Section,
} from '../../../components';
import { tw } from '../../../theme';
import { RateAgeCaption } from '../../wallets';
import { useCurrentTrip, useNextTrip } from '../hooks/useTrips';
import { getTripHeadline } from '../tripBudget';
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

  if (currentTrip) {
    const headline = getTripHeadline(currentTrip);
    const { kind, amount, currency, color } = headline;
    return (
      <Section title={t(`home.${currentTrip.state}`)} action={seeAllAction}>
        <TripTile trip={currentTrip}>
          {kind !== 'spent' && (
            <MoneyRow
              label={t(`headlines.${kind}`)}
              amount={amount}
              currency={currency}
              color={color}
            />
          )}
          <RateAgeCaption
            values={[headline]}
            query={currentTripQuery}
            style={tw`pb-2`}
          />
        </TripTile>
        {currentTrip.state === 'ended' && (
          <RowGroup>
            <WrapUpRow tripId={currentTrip.id} />
          </RowGroup>
        )}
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
