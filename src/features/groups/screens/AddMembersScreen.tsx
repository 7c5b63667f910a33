import { useTranslation } from 'react-i18next';
import { Footnote, FormScreen } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { NewMembersField } from '../components/NewMembersField';
import { addMembersSchema } from '../groupSchemas';
import { useAddMember } from '../hooks/useGroupMutations';
import { useMemberInputBuilder } from '../hooks/useMemberInputBuilder';

export function AddMembersScreen({
  navigation,
  route,
}: StackScreenProps<'AddMembers'>) {
  const { t } = useTranslation('groups');
  const { group } = route.params;
  const buildMemberInput = useMemberInputBuilder();
  const { mutateAsync: addMember } = useAddMember(group.id);

  const schemaForm = useSchemaForm({
    schema: addMembersSchema,
    defaultValues: { members: [] },
    async onSubmit({ members }): Promise<void> {
      for (const [index, member] of members.entries()) {
        await addMember(buildMemberInput(member));
        // After a failure, the form has only the people who are still to be added.
        schemaForm.form.setValue('members', members.slice(index + 1));
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('newMembers.addTitle')}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t('newMembers.submit')}
    >
      <NewMembersField existingMemberCount={group.members.length} />
      <Footnote text={t('newMembers.hint')} />
    </FormScreen>
  );
}
