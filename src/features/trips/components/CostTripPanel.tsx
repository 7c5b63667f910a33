import { RowGroup } from '../../../components';
import { useTripMembership } from '../hooks/useTripMembership';
import { TripPickerRow } from './TripPickerRow';

interface CostTripPanelProps {
  /** The id of an expense or a split. */
  recordId: string;
}

/** Shows and changes the trip of the user's part in a bill. Renders nothing if they have no trips. */
export function CostTripPanel({ recordId }: CostTripPanelProps) {
  const record = { type: 'cost', id: recordId } as const;
  const membership = useTripMembership(record);
  return (
    membership && (
      <RowGroup>
        <TripPickerRow record={record} trip={membership.trip} />
      </RowGroup>
    )
  );
}
