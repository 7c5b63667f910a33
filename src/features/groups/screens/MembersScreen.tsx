import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Footnote,
  ListRow,
  RowGroup,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { MemberAvatar } from '../components/MemberAvatar';
import { useGroup, useGroupOverview } from '../hooks/useGroupQueries';
import { describeMemberState, getMemberLabel } from '../memberLabels';

export function MembersScreen({
  navigation,
  route,
}: StackScreenProps<'Members'>) {
  const { t } = useTranslation('groups');
  const { groupId } = route.params;
  const overviewQuery = useGroupOverview();
  const group = useGroup(groupId);
  if (group === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }

  return (
    <Screen
      title={t('members.title')}
      query={overviewQuery}
      footer={
        <Button
          label={t('newMembers.addTitle')}
          icon={UserPlus}
          requiresConnection
          onPress={() => navigation.navigate('AddMembers', { group })}
        />
      }
    >
      <RowGroup>
        {group.members.map((member) => (
          <ListRow
            key={member.id}
            title={getMemberLabel(group, member.id)}
            subtitle={describeMemberState(member)}
            leading={<MemberAvatar group={group} memberId={member.id} />}
            onPress={
              member.id === group.myMemberId
                ? undefined
                : () =>
                    navigation.navigate('Member', {
                      groupId,
                      memberId: member.id,
                    })
            }
          />
        ))}
      </RowGroup>
      <Footnote text={t('members.hint')} />
    </Screen>
  );
}
