import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  IconBadge,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  TextButton,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Person } from '../../send';
import { ParticipantPickerSheet, ReviewedPersonRow } from '../../splits';
import { useUpdateMember } from '../hooks/useGroupMutations';

/** Gives a guest a mobile number, whose account can then join as that guest. */
export function InviteGuestScreen({
  navigation,
  route,
}: StackScreenProps<'InviteGuest'>) {
  const { t } = useTranslation(['groups', 'common']);
  const { member } = route.params;
  const picker = useDisclosure();
  const { mutate: updateMember, isPending, error } = useUpdateMember(member.id);
  const [person, setPerson] = useState<Person>();
  const [typedName, setTypedName] = useState(member.name);

  function handleSelect(selectedPerson: Person): void {
    setPerson(selectedPerson);
    picker.close();
  }

  function handleSubmit({ mobile }: Person): void {
    updateMember(
      { mobile, name: typedName.trim() || member.name },
      { onSuccess: () => navigation.goBack() }
    );
  }

  return (
    <Screen
      title={t('guestInvitation.title')}
      headerVariant="close"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('guestInvitation.submit')}
            isDisabled={!person}
            isLoading={isPending}
            requiresConnection
            onPress={() => person && handleSubmit(person)}
          />
        </>
      }
    >
      <RowGroup>
        {person ? (
          <ReviewedPersonRow
            person={person}
            typedName={typedName}
            trailing={
              <TextButton
                label={t('common:actions.change')}
                isDisabled={isPending}
                onPress={picker.open}
              />
            }
            isDisabled={isPending}
            onNameChange={setTypedName}
          />
        ) : (
          <ListRow
            title={t('guestInvitation.choose')}
            titleColor="accent"
            leading={<IconBadge icon={Plus} />}
            onPress={picker.open}
          />
        )}
      </RowGroup>
      <Notice message={t('guestInvitation.effect', { name: member.name })} />
      <ParticipantPickerSheet
        isVisible={picker.isOpen}
        title={t('guestInvitation.choose')}
        selectedPeople={[]}
        onToggle={handleSelect}
        onClose={picker.close}
      />
    </Screen>
  );
}
