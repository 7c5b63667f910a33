import { ListRow } from '../../../components';
import { formatTripSchedule } from '../tripLabels';
import type { Trip } from '../types';
import { TripFlags } from './TripFlags';

interface TripTitleRowProps {
  trip: Trip;
}

export function TripTitleRow({ trip }: TripTitleRowProps) {
  return (
    <ListRow
      title={trip.name}
      subtitle={formatTripSchedule(trip)}
      leading={<TripFlags destinations={trip.destinations} size={44} />}
    />
  );
}
