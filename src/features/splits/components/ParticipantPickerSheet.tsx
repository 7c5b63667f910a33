import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Footnote,
  Notice,
  RowGroup,
  SearchField,
  Section,
} from '../../../components';
import { normalizeMobile } from '../../../utils/mobileNumbers';
import { ContactList, searchPeople } from '../../send';
import type { Person } from '../../send';
import type { SplitDraftEditor } from '../hooks/useSplitDraft';
import {
  useRecentParticipants,
  useSplitLimits,
} from '../hooks/useSplitQueries';
import { ParticipantChips } from './ParticipantChips';
import { PersonCheckbox } from './PersonCheckbox';

interface ParticipantPickerSheetProps {
  isVisible: boolean;
  editor: SplitDraftEditor;
  onClose: () => void;
}

/** Chooses participants from recent people, contacts and typed numbers. */
export function ParticipantPickerSheet({
  isVisible,
  editor,
  onClose,
}: ParticipantPickerSheetProps) {
  const { t } = useTranslation(['splits', 'contacts', 'common']);
  const [searchText, setSearchText] = useState('');
  const { data: recentPeople = [] } = useRecentParticipants();
  const maxCount = useSplitLimits().data?.maxParticipantCount ?? Infinity;

  const isFull = editor.draft.participants.length >= maxCount;
  const recentMatches = searchPeople(recentPeople, searchText);
  const typedMobile = normalizeMobile(searchText);
  const typedPerson = typedMobile ? { mobile: typedMobile, name: null } : null;

  function handleToggle(person: Person): void {
    editor.toggleParticipant(person);
    setSearchText('');
  }

  // Typing a whole number and pressing Done adds it, as ticking it would.
  function handleDone(): void {
    if (typedPerson && !isFull && !editor.hasParticipant(typedPerson)) {
      editor.toggleParticipant(typedPerson);
    }
    onClose();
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
    if (recentMatches.length > 0) {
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
      typedPerson && (
        <>
          <RowGroup>{renderPerson(typedPerson)}</RowGroup>
          <Footnote text={t('picker.typedMobileHint')} />
        </>
      )
    );
  }

  const header = renderHeader();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('create.addPeople')}
      isFullHeight
      isScrollable={false}
      footer={<Button label={t('common:actions.done')} onPress={handleDone} />}
      onClose={onClose}
      onHidden={() => setSearchText('')}
    >
      <SearchField
        placeholder={t('contacts:search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ParticipantChips editor={editor} />
      {isFull && <Notice message={t('picker.full', { maxCount })} />}
      <ContactList
        searchText={searchText}
        header={header}
        hasHeaderMatches={header !== null}
        renderContact={renderPerson}
      />
    </BottomSheet>
  );
}
