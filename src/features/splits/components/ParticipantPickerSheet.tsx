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
import { useCurrentUser } from '../../account';
import { ContactList, searchPeople } from '../../send';
import type { Person } from '../../send';
import { useKnownPeople } from '../hooks/useKnownPeople';
import { ParticipantChips } from './ParticipantChips';
import { PersonCheckbox } from './PersonCheckbox';

interface ParticipantPickerSheetProps {
  isVisible: boolean;
  title: string;
  selectedPeople: readonly Person[];
  /** If set, no one else can be selected, and the sheet shows it as the reason. */
  limitMessage?: string;
  onToggle: (person: Person) => void;
  onClose: () => void;
}

/** Chooses people from recent participants, payees, contacts and typed numbers. */
export function ParticipantPickerSheet({
  isVisible,
  title,
  selectedPeople,
  limitMessage,
  onToggle,
  onClose,
}: ParticipantPickerSheetProps) {
  const { t } = useTranslation(['splits', 'contacts', 'common']);
  const user = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const knownMatches = searchPeople(useKnownPeople(), searchText);

  const isFull = limitMessage !== undefined;
  const typedMobile = normalizeMobile(searchText);
  const typedPerson = typedMobile ? { mobile: typedMobile, name: null } : null;

  function isSelected(person: Person): boolean {
    return selectedPeople.some(({ mobile }) => mobile === person.mobile);
  }

  function handleToggle(person: Person): void {
    onToggle(person);
    setSearchText('');
  }

  // Typing a whole number and pressing Done adds it, as ticking it would.
  function handleDone(): void {
    if (typedPerson && !isFull && !isSelected(typedPerson)) {
      onToggle(typedPerson);
    }
    onClose();
  }

  function renderPerson(person: Person) {
    const isChecked = isSelected(person);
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
    if (knownMatches.length > 0) {
      return (
        <Section title={t('picker.known')}>
          <RowGroup>
            {knownMatches.map((person) => (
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
      title={title}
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
      <ParticipantChips
        people={selectedPeople.filter(({ mobile }) => mobile !== user.mobile)}
        onRemove={onToggle}
      />
      {isFull && <Notice message={limitMessage} />}
      <ContactList
        searchText={searchText}
        header={header}
        hasHeaderMatches={header !== null}
        renderContact={renderPerson}
      />
    </BottomSheet>
  );
}
