import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Person } from '../../send';
import { PersonField } from '../../splits';
import { useUpdateMember } from '../hooks/useGroupMutations';

/** Gives a guest a mobile number, whose account can then join as that guest. */
export function InviteGuestScreen({
  navigation,
  route,
}: StackScreenProps<'InviteGuest'>) {
  const { t } = useTranslation('groups');
  const { member } = route.params;
  const { mutate: updateMember, isPending, error } = useUpdateMember(member.id);
  const [person, setPerson] = useState<Person>();
  const [typedName, setTypedName] = useState(member.name);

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
      <PersonField
        label={t('guestInvitation.choose')}
        person={person}
        typedName={typedName}
        isDisabled={isPending}
        onSelect={setPerson}
        onNameChange={setTypedName}
      />
      <Notice message={t('guestInvitation.effect', { name: member.name })} />
    </Screen>
  );
}
