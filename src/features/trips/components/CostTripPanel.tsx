import { RowGroup } from '../../../components';
import { useAssignCostTrip, useCostTrip } from '../hooks/useCostTrip';
import { useNextTrip } from '../hooks/useTrips';
import { TripPickerRow } from './TripPickerRow';

interface CostTripPanelProps {
  /** The id of an expense or a split. */
  recordId: string;
}

function AssignablePanel({ recordId }: CostTripPanelProps) {
  const membership = useCostTrip(recordId).data;
  const assignment = useAssignCostTrip(recordId);
  if (!membership?.isAssignable) {
    return null;
  }
  return (
    <RowGroup>
      <TripPickerRow trip={membership.trip} assignment={assignment} />
    </RowGroup>
  );
}

/** Shows and changes the trip of the user's part in a bill. With no trips, it makes no request. */
export function CostTripPanel({ recordId }: CostTripPanelProps) {
  const hasTrips = useNextTrip().data?.hasTrips;
  return hasTrips ? <AssignablePanel recordId={recordId} /> : null;
}
