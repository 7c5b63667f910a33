import Contact from 'lucide-react-native/icons/contact';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import uuid from 'react-native-uuid';
import {
  Footnote,
  IconBadge,
  ListRow,
  Notice,
  RowGroup,
  useFieldError,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useCurrentUser } from '../../account';
import type { Person } from '../../send';
import { ParticipantPickerSheet } from '../../splits';
import type { NewMember } from '../groupSchemas';
import { useGroupLimits } from '../hooks/useGroupQueries';
import { NewMemberRow } from './NewMemberRow';

interface NewMembersFieldProps {
  existingMemberCount: number;
}

/** The `members` field of a form: the people to invite, and the guests to add. */
export function NewMembersField({ existingMemberCount }: NewMembersFieldProps) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const user = useCurrentUser();
  const picker = useDisclosure();
  const { maxMemberCount = Infinity } = useGroupLimits().data ?? {};
  const { field, fieldState, formState } = useController<
    { members: NewMember[] },
    'members'
  >({ name: 'members' });
  const { value: members, onChange: setMembers } = field;
  const error = fieldState.error?.message;
  const fieldRef = useFieldError(error);
  const isFull = existingMemberCount + members.length >= maxMemberCount;
  const limitMessage = isFull
    ? t('newMembers.limit', { maxMemberCount })
    : undefined;

  function addMember(key: string, person: Person | null): void {
    setMembers([...members, { key, person, typedName: '' }]);
  }

  function renameMember(key: string, typedName: string): void {
    setMembers(
      members.map((member) =>
        member.key === key ? { ...member, typedName } : member
      )
    );
  }

  function removeMember(key: string): void {
    setMembers(members.filter((member) => member.key !== key));
  }

  function handleToggle(person: Person): void {
    if (members.some(({ key }) => key === person.mobile)) {
      removeMember(person.mobile);
    } else if (person.mobile !== user.mobile) {
      addMember(person.mobile, person);
    }
  }

  return (
    <View ref={fieldRef} style={tw`gap-3`}>
      {error !== undefined && <Notice color="danger" message={error} />}
      <RowGroup>
        {members.map((member) => (
          <NewMemberRow
            key={member.key}
            member={member}
            isDisabled={formState.isSubmitting}
            onNameChange={(typedName) => renameMember(member.key, typedName)}
            onRemove={() => removeMember(member.key)}
          />
        ))}
        <ListRow
          title={t('newMembers.invite')}
          titleColor="accent"
          subtitle={t('newMembers.inviteHint')}
          leading={<IconBadge icon={Contact} />}
          isDisabled={isFull || formState.isSubmitting}
          onPress={picker.open}
        />
        <ListRow
          title={t('newMembers.addGuest')}
          titleColor="accent"
          subtitle={t('newMembers.addGuestHint')}
          leading={<IconBadge icon={UserPlus} />}
          trailing={null}
          isDisabled={isFull || formState.isSubmitting}
          onPress={() => addMember(uuid.v4(), null)}
        />
      </RowGroup>
      {limitMessage !== undefined && <Footnote text={limitMessage} />}
      <ParticipantPickerSheet
        isVisible={picker.isOpen}
        title={t('newMembers.invite')}
        selectedPeople={members.flatMap(({ person }) => person ?? [])}
        limitMessage={limitMessage}
        onToggle={handleToggle}
        onClose={picker.close}
      />
    </View>
  );
}
