import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import { memberNameSchema } from '../groupSchemas';
import { useUpdateMember } from '../hooks/useGroupMutations';
import { useGroupLimits } from '../hooks/useGroupQueries';
import type { Member } from '../types';
import { TextPromptSheet } from './TextPromptSheet';

interface GuestDetailRowsProps {
  member: Member;
}

/** Changes the name and invitation of a member who has not joined. */
export function GuestDetailRows({ member }: GuestDetailRowsProps) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { data: limits } = useGroupLimits();
  const nameSheet = useDisclosure();
  const { mutateAsync: updateMember, isPending } = useUpdateMember(member.id);
  const isDisabled = useIsOffline() || isPending;
  const hasMobile = member.mobileLastDigits !== null;

  return (
    <RowGroup>
      <ListRow
        title={t(
          hasMobile ? 'guestInvitation.changeMobile' : 'guestInvitation.title'
        )}
        subtitle={t('guestInvitation.hint')}
        leading={<IconBadge icon={UserPlus} />}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('InviteGuest', { member })}
      />
      {hasMobile && (
        <ListRow
          title={t('guestInvitation.withdraw')}
          leading={<IconBadge icon={X} />}
          trailing={null}
          isDisabled={isDisabled}
          onPress={() =>
            updateMember({ mobile: null }).then(
              () => showToast(t('guestInvitation.withdrawn')),
              showErrorToast
            )
          }
        />
      )}
      <ListRow
        title={t('members.rename')}
        leading={<IconBadge icon={Pencil} />}
        isDisabled={isDisabled}
        onPress={nameSheet.open}
      />
      <TextPromptSheet
        isVisible={nameSheet.isOpen}
        title={t('members.rename')}
        label={t('members.name')}
        initialText={member.name}
        maxLength={limits?.maxNameLength}
        schema={memberNameSchema}
        onSubmit={(name) => updateMember({ name })}
        onClose={nameSheet.close}
      />
    </RowGroup>
  );
}
