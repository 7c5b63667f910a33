import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Chip,
  ChipRow,
  Notice,
  RowGroup,
  SearchField,
  Section,
} from '../../../components';
import { normalizeMobile } from '../../../utils/mobileNumbers';
import { ContactList, getPersonLabel, searchPeople } from '../../contacts';
import type { Person } from '../../contacts';
import type { SplitDraftEditor } from '../hooks/useSplitDraft';
import {
  useRecentParticipants,
  useSplitLimits,
} from '../hooks/useSplitQueries';
import { PersonCheckbox } from './PersonCheckbox';

interface ParticipantPickerProps {
  editor: SplitDraftEditor;
}

/** Chooses participants from recent people, contacts and typed numbers. */
export function ParticipantPicker({ editor }: ParticipantPickerProps) {
  const { t } = useTranslation(['splits', 'contacts']);
  const [searchText, setSearchText] = useState('');
  const { data: recentPeople = [] } = useRecentParticipants();
  const maxCount = useSplitLimits().data?.maxParticipantCount ?? Infinity;

  const { participants } = editor.draft;
  const isFull = participants.length >= maxCount;
  // Newest first, so that the last choice is visible without scrolling.
  const addedPeople = participants
    .filter(({ mobile }) => mobile !== editor.owner.mobile)
    .reverse();
  const recentMatches = searchPeople(recentPeople, searchText);
  const hasRecentMatches = recentMatches.length > 0;
  const typedMobile = normalizeMobile(searchText);

  function handleToggle(person: Person): void {
    editor.toggleParticipant(person);
    setSearchText('');
  }

  function renderPerson(person: Person) {
    const isChecked = editor.hasParticipant(person);
    return (
      <PersonCheckbox
        person={person}
        isChecked={isChecked}
        isDisabled={isFull && !isChecked}
        onPress={() => handleToggle(person)}
      />
    );
  }

  function renderHeader() {
    if (hasRecentMatches) {
      return (
        <Section title={t('picker.recent')}>
          <RowGroup>
            {recentMatches.map((person) => (
              <Fragment key={person.mobile}>{renderPerson(person)}</Fragment>
            ))}
          </RowGroup>
        </Section>
      );
    }
    return (
      typedMobile !== null && (
        <>
          <RowGroup>
            {renderPerson({ mobile: typedMobile, name: null })}
          </RowGroup>
          <AppText variant="caption" color="text-muted">
            {t('picker.typedMobileHint')}
          </AppText>
        </>
      )
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('contacts:search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {addedPeople.length > 0 && (
        <ChipRow>
          {addedPeople.map((person) => (
            <Chip
              key={person.mobile}
              label={getPersonLabel(person)}
              icon={X}
              isSelected
              onPress={() => editor.toggleParticipant(person)}
            />
          ))}
        </ChipRow>
      )}
      {isFull && <Notice message={t('picker.full', { maxCount })} />}
      <ContactList
        searchText={searchText}
        header={renderHeader()}
        hasHeaderMatches={hasRecentMatches || typedMobile !== null}
        renderContact={renderPerson}
      />
    </>
  );
}
