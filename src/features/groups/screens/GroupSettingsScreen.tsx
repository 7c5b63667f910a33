import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../../api';
import { IconBadge, ListRow, RowGroup, Screen } from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { closeSteps } from '../../money-actions';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { RemoveMemberRow } from '../components/RemoveMemberRow';
import { TextPromptSheet } from '../components/TextPromptSheet';
import { TripRow } from '../components/TripRow';
import { groupNameSchema } from '../groupSchemas';
import { useExpenses } from '../hooks/useExpenseQueries';
import { useExportGroup } from '../hooks/useExportGroup';
import { useAssignGroupTrip, useRenameGroup } from '../hooks/useGroupMutations';
import {
  useGroup,
  useGroupLimits,
  useGroupTrip,
} from '../hooks/useGroupQueries';

export function GroupSettingsScreen({
  navigation,
  route,
}: StackScreenProps<'GroupSettings'>) {
  const { t } = useTranslation(['groups', 'expenses']);
  const { colors } = useTheme();
  const { groupId } = route.params;
  const isOffline = useIsOffline();
  const { showErrorToast } = useToast();
  const nameSheet = useDisclosure();
  const group = useGroup(groupId);
  const fileName = useExpenses(groupId).groupDetail?.exportFileName;
  const { data: limits } = useGroupLimits();
  const tripQuery = useGroupTrip(groupId);
  const tripAssignment = useAssignGroupTrip();
  const groupExport = useExportGroup(groupId);
  const { mutateAsync: renameGroup } = useRenameGroup(groupId);
  const myMember = group?.members.find(({ id }) => id === group.myMemberId);
  if (group === undefined || myMember === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }

  return (
    <Screen title={t('settings.title')} query={tripQuery}>
      <RowGroup>
        <ListRow
          title={t('create.name')}
          subtitle={group.name}
          leading={<IconBadge icon={Pencil} />}
          isDisabled={isOffline}
          onPress={nameSheet.open}
        />
        <TripRow
          trip={tripQuery.data?.trip}
          isDisabled={isOffline || tripAssignment.isPending}
          onSelect={(trip) =>
            tripAssignment
              .mutateAsync({ groupId, tripId: trip?.id ?? null })
              .catch(showErrorToast)
          }
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t('changes.title')}
          subtitle={t('settings.changesHint')}
          leading={<IconBadge icon={ListChecks} />}
          onPress={() => navigation.navigate('GroupChanges', { groupId })}
        />
        <ListRow
          title={t('expenses:purchases.title')}
          subtitle={t('settings.purchasesHint')}
          leading={<IconBadge icon={CreditCard} />}
          onPress={() => navigation.navigate('SharePurchases', { groupId })}
        />
        <ListRow
          title={t('settings.export')}
          subtitle={t('settings.exportHint')}
          leading={<IconBadge icon={FileText} />}
          trailing={
            groupExport.isPending ? (
              <ActivityIndicator color={colors.accent} />
            ) : undefined
          }
          isDisabled={isOffline || !fileName || groupExport.isPending}
          onPress={() =>
            fileName && groupExport.mutateAsync(fileName).catch(showErrorToast)
          }
        />
      </RowGroup>
      <RemoveMemberRow
        member={myMember}
        action="leave"
        onRemoved={() =>
          navigation.dispatch(closeSteps(['Group', 'GroupSettings']))
        }
      />
      <TextPromptSheet
        isVisible={nameSheet.isOpen}
        title={t('members.rename')}
        label={t('create.name')}
        initialText={group.name}
        maxLength={limits?.maxNameLength}
        schema={groupNameSchema}
        onSubmit={renameGroup}
        onClose={nameSheet.close}
      />
    </Screen>
  );
}
