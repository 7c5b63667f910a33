import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, EmptyState, Pill, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { DEBT_COLORS, getDebtStatus } from '../../../utils/debts';
import { formatAbsoluteAUD } from '../balances';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { GuestDetailRows } from '../components/GuestDetailRows';
import { GuestLinkSection } from '../components/GuestLinkSection';
import { MemberAvatar } from '../components/MemberAvatar';
import { RemoveMemberRow } from '../components/RemoveMemberRow';
import { useGroup } from '../hooks/useGroupQueries';
import { describeMemberState } from '../memberLabels';

export function MemberScreen({
  navigation,
  route,
}: StackScreenProps<'Member'>) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const { groupId, memberId } = route.params;
  const group = useGroup(groupId);
  if (group === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }
  const member = group.members.find(({ id }) => id === memberId);
  if (member === undefined) {
    return (
      <Screen>
        <EmptyState icon={UserMinus} title={t('members.missing')} />
      </Screen>
    );
  }

  const debtStatus = getDebtStatus(member.balanceAUD);
  return (
    <Screen>
      <View style={tw`items-center pb-2`}>
        <MemberAvatar group={group} memberId={memberId} size={72} />
        <AppText
          role="heading"
          variant="title"
          style={tw`mt-3 self-stretch text-center`}
        >
          {member.name}
        </AppText>
        <AppText
          variant="paragraph"
          color="text-muted"
          style={tw`mb-2 text-center`}
        >
          {describeMemberState(member)}
        </AppText>
        <Pill
          color={DEBT_COLORS[debtStatus]}
          label={t(`members.balances.${debtStatus}`, {
            amount: formatAbsoluteAUD(member.balanceAUD),
          })}
        />
      </View>
      {member.state !== 'active' && (
        <>
          <GuestDetailRows member={member} />
          <GuestLinkSection group={group} member={member} />
        </>
      )}
      <RemoveMemberRow
        member={member}
        action="remove"
        onRemoved={() => navigation.goBack()}
      />
    </Screen>
  );
}
