import BookUser from 'lucide-react-native/icons/book-user';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  IconBadge,
  ListRow,
  Notice,
  PermissionNotice,
  RowGroup,
  SkeletonRows,
} from '../../../components';
import type { ContactsState } from '../hooks/useContacts';

interface ContactAccessPromptProps {
  contactsState: ContactsState;
}

/** Requests access to contacts, or explains an empty list. Renders nothing if contacts exist. */
export function ContactAccessPrompt({
  contactsState: { access, contacts, isLoading, error, requestAccess },
}: ContactAccessPromptProps) {
  const { t } = useTranslation('contacts');
  if (isLoading) {
    return <SkeletonRows rowCount={1} />;
  }
  if (access === 'granted') {
    return contacts.length === 0 ? <Notice message={t('empty')} /> : null;
  }
  return (
    <>
      <ErrorNotice error={error} />
      {access === 'denied' && (
        <PermissionNotice
          title={t('denied.title')}
          message={t('denied.message')}
        />
      )}
      <RowGroup>
        <ListRow
          title={t('access.title')}
          subtitle={t('access.subtitle')}
          leading={<IconBadge icon={BookUser} />}
          onPress={requestAccess}
        />
      </RowGroup>
    </>
  );
}
