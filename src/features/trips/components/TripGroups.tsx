import { RowGroup } from '../../../components';
import { useTripGroups } from '../hooks/useTrip';
import { GroupBalanceRow } from './GroupBalanceRow';

interface TripGroupsProps {
  tripId: string;
}

/** Links to the groups of a trip. Renders nothing if it has none. */
export function TripGroups({ tripId }: TripGroupsProps) {
  const { data: balances = [] } = useTripGroups(tripId);
  if (balances.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {balances.map((balance) => (
        <GroupBalanceRow key={balance.groupId} balance={balance} />
      ))}
    </RowGroup>
  );
}
