import { FlashList } from '@shopify/flash-list';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, RowGroup, Section } from '../../../components';
import { useTheme } from '../../../theme';
import { useContacts } from '../hooks/useContacts';
import { searchPeople } from '../people';
import type { Person } from '../people';
import { ContactAccessPrompt } from './ContactAccessPrompt';

interface ContactListProps {
  searchText: string;
  /** Other people to choose from. It scrolls with the list. */
  header: ReactNode;
  /** Whether `header` shows anyone for `searchText`. */
  hasHeaderMatches: boolean;
  renderContact: (contact: Person) => ReactElement;
}

/** The phone's contacts that match `searchText`, virtualized. Its parent must not scroll. */
export function ContactList({
  searchText,
  header,
  hasHeaderMatches,
  renderContact,
}: ContactListProps) {
  const { t } = useTranslation('contacts');
  const { tw } = useTheme();
  const contactsState = useContacts();
  const { contacts } = contactsState;
  const matches = useMemo(
    () => searchPeople(contacts, searchText),
    [contacts, searchText]
  );
  const hasMatches = matches.length > 0;

  return (
    <View style={tw`-mx-5 flex-1`}>
      <FlashList
        data={matches}
        keyExtractor={(contact) => contact.mobile}
        renderItem={({ item, index }) => (
          <RowGroup isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderContact(item)}
          </RowGroup>
        )}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            {header}
            {searchText !== '' && !hasMatches && !hasHeaderMatches && (
              <EmptyState
                icon={UserSearch}
                title={t('noMatch.title')}
                message={t('noMatch.message')}
              />
            )}
            {(hasMatches || contacts.length === 0) && (
              <Section title={t('title')}>
                <ContactAccessPrompt contactsState={contactsState} />
              </Section>
            )}
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`px-5 pb-5`}
      />
    </View>
  );
}
