import type { Option } from '../../../components';
import { formatDateRange } from '../../../utils/dates';
import type { Trip } from '../types';
import { TripFlags } from './TripFlags';

export function buildTripOption(trip: Trip): Option<string> {
  return {
    value: trip.id,
    label: trip.name,
    description: formatDateRange(trip),
    leading: <TripFlags destinations={trip.destinations} />,
  };
}
