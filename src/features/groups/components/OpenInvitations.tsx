import { useNavigation } from '@react-navigation/native';
import { STALE_TIMES_MS } from '../../../api';
import { Avatar, ListRow, RowGroup } from '../../../components';
import { describeInvitation } from '../memberLabels';
import { useGroupOverview } from '../hooks/useGroupQueries';

const MAX_ROW_COUNT = 2;

/** Links Home to the groups that the user is invited to. Renders nothing if there are none. */
export function OpenInvitations() {
  const navigation = useNavigation();
  const invitations =
    useGroupOverview(STALE_TIMES_MS.day).data?.invitations ?? [];
  if (invitations.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {invitations.slice(0, MAX_ROW_COUNT).map((invitation) => (
        <ListRow
          key={invitation.groupId}
          title={invitation.groupName}
          subtitle={describeInvitation(invitation)}
          leading={<Avatar name={invitation.groupName} />}
          onPress={() => navigation.navigate('Splits')}
        />
      ))}
    </RowGroup>
  );
}
