import { listPageResults } from '../../../api';
import { useAssignTrip, useTransactionTrip } from '../hooks/useTransactionTrip';
import { useTrips } from '../hooks/useTrips';
import { TripPickerRow } from './TripPickerRow';

interface TransactionTripRowProps {
  transactionId: string;
}

/** Shows and changes the trip of a purchase. Renders nothing if the user has no trips. */
export function TransactionTripRow({ transactionId }: TransactionTripRowProps) {
  const membership = useTransactionTrip(transactionId).data;
  const trips = listPageResults(useTrips().data);
  const assignment = useAssignTrip(transactionId);

  if (!membership?.isAssignable || trips.length === 0) {
    return null;
  }
  return <TripPickerRow trip={membership.trip} assignment={assignment} />;
}
