import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  FormTextField,
  RowGroup,
  Section,
} from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCurrentTrip } from '../../trips';
import { NewMembersField } from '../components/NewMembersField';
import { TripRow } from '../components/TripRow';
import type { TripReference } from '../components/TripRow';
import { createGroupSchema } from '../groupSchemas';
import { useAssignGroupTrip, useCreateGroup } from '../hooks/useGroupMutations';
import { useGroupLimits } from '../hooks/useGroupQueries';
import { useMemberInputBuilder } from '../hooks/useMemberInputBuilder';

export function CreateGroupScreen({
  navigation,
}: StackScreenProps<'CreateGroup'>) {
  const { t } = useTranslation('groups');
  const { showErrorToast } = useToast();
  const { data: limits } = useGroupLimits();
  const { data: currentTrip = null } = useCurrentTrip();
  const [trip, setTrip] = useState<TripReference | null>(currentTrip);
  const buildMemberInput = useMemberInputBuilder();
  const { mutateAsync: createGroup } = useCreateGroup();
  const { mutateAsync: assignTrip } = useAssignGroupTrip();

  const schemaForm = useSchemaForm({
    schema: createGroupSchema,
    defaultValues: { name: '', members: [] },
    async onSubmit({ name, members }) {
      const { id: groupId } = await createGroup({
        name,
        members: members.map(buildMemberInput),
      });
      if (trip !== null) {
        // The group exists, so this failure must not leave the form open for a second submission.
        await assignTrip({ groupId, tripId: trip.id }).catch(showErrorToast);
      }
      navigation.replace('Group', { groupId });
    },
  });

  return (
    <FormScreen
      title={t('overview.newGroup')}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t('create.submit')}
    >
      <FormTextField
        name="name"
        label={t('create.name')}
        placeholder={t('create.namePlaceholder')}
        maxLength={limits?.maxNameLength}
      />
      <Section title={t('newMembers.title')}>
        <NewMembersField existingMemberCount={1} />
      </Section>
      <RowGroup>
        <TripRow
          trip={trip}
          isDisabled={schemaForm.isSubmitting}
          onSelect={setTrip}
        />
      </RowGroup>
    </FormScreen>
  );
}
