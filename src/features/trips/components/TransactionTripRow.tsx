import { useTripMembership } from '../hooks/useTripMembership';
import { TripPickerRow } from './TripPickerRow';

interface TransactionTripRowProps {
  transactionId: string;
}

/** Shows and changes the trip of a purchase. Renders nothing if the user has no trips. */
export function TransactionTripRow({ transactionId }: TransactionTripRowProps) {
  const record = { type: 'transaction', id: transactionId } as const;
  const membership = useTripMembership(record);
  return membership && <TripPickerRow record={record} trip={membership.trip} />;
}
