import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  RowGroup,
  Screen,
  SearchField,
  Section,
} from '../../../components';
import { EmergencyActions } from '../components/EmergencyActions';
import { HelpTopicRow } from '../components/HelpTopicRow';
import { MessageRows } from '../components/MessageRows';
import { SupportContactRows } from '../components/SupportContactRows';
import { searchHelpTopics } from '../helpTopics';

export function HelpScreen() {
  const { t } = useTranslation('help');
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const topicNames = searchHelpTopics(searchText);
  const contactSection = (
    <Section title={t('contact.title')}>
      <MessageRows />
      <SupportContactRows />
    </Section>
  );

  return (
    <Screen title={t('title')}>
      <SearchField
        placeholder={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!isSearching && <EmergencyActions />}
      {!isSearching && contactSection}
      {topicNames.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      ) : (
        <Section title={t('topicsTitle')}>
          <RowGroup>
            {topicNames.map((name) => (
              <HelpTopicRow key={name} topic={name} />
            ))}
          </RowGroup>
        </Section>
      )}
      {isSearching && contactSection}
    </Screen>
  );
}
