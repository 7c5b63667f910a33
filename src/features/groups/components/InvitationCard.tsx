import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import {
  Avatar,
  Button,
  ConfirmSheet,
  ListRow,
  Notice,
  RowGroup,
  SwitchRow,
} from '../../../components';
import { useDisclosure, useIsLargeText, useToast } from '../../../hooks';
import { useTheme } from '../../../theme';
import { getDebtStatus } from '../../../utils/debts';
import { useCurrentTrip } from '../../trips';
import { describeMyBalance } from '../balances';
import {
  useAcceptInvitation,
  useAssignGroupTrip,
  useDeclineInvitation,
} from '../hooks/useGroupMutations';
import { describeInvitation } from '../memberLabels';

interface InvitationCardProps {
  invitation: Schemas['GroupInvitation'];
}

export function InvitationCard({ invitation }: InvitationCardProps) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const { groupId, groupName } = invitation;
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const confirmation = useDisclosure();
  const trip = useCurrentTrip().data;
  const [linksTrip, setLinksTrip] = useState(true);
  const acceptance = useAcceptInvitation(groupId);
  const rejection = useDeclineInvitation(groupId);
  const { mutateAsync: assignTrip } = useAssignGroupTrip();
  const buttonStyle = useIsLargeText() ? tw`w-full` : tw`flex-1`;

  function handleAccepted(): void {
    navigation.navigate('Group', { groupId });
    if (trip && linksTrip) {
      assignTrip({ groupId, tripId: trip.id }).catch(showErrorToast);
    }
  }

  return (
    <RowGroup>
      <ListRow
        title={groupName}
        subtitle={describeInvitation(invitation)}
        leading={<Avatar name={groupName} />}
      />
      {getDebtStatus(invitation.balanceAUD) !== 'settled' && (
        <Notice message={describeMyBalance(invitation)} />
      )}
      {trip && (
        <SwitchRow
          title={t('invitation.linkTrip')}
          subtitle={trip.name}
          isOn={linksTrip}
          onChange={setLinksTrip}
        />
      )}
      <View style={tw`flex-row flex-wrap gap-3 py-2.5`}>
        <View style={buttonStyle}>
          <Button
            label={t('invitation.decline')}
            variant="secondary"
            isDisabled={acceptance.isPending}
            isLoading={rejection.isPending}
            requiresConnection
            onPress={confirmation.open}
          />
        </View>
        <View style={buttonStyle}>
          <Button
            label={t('invitation.accept')}
            isDisabled={rejection.isPending}
            isLoading={acceptance.isPending}
            requiresConnection
            onPress={() =>
              acceptance.mutateAsync().then(handleAccepted, showErrorToast)
            }
          />
        </View>
      </View>
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('invitation.declineTitle')}
        message={t('invitation.declineMessage', { name: groupName })}
        confirmLabel={t('invitation.declineConfirm')}
        isDestructive
        onConfirm={() => rejection.mutateAsync().catch(showErrorToast)}
        onClose={confirmation.close}
      />
    </RowGroup>
  );
}
