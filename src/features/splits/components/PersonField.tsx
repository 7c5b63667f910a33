import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, TextButton } from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { Person } from '../../send';
import { ParticipantPickerSheet } from './ParticipantPickerSheet';
import { ReviewedPersonRow } from './ReviewedPersonRow';

interface PersonFieldProps {
  label: string;
  person: Person | undefined;
  /** The name that the user has typed for a number with no account. */
  typedName: string;
  isDisabled: boolean;
  onSelect: (person: Person) => void;
  onNameChange: (name: string) => void;
}

/** Chooses one person, and shows who they are. */
export function PersonField({
  label,
  person,
  onSelect,
  ...rowProps
}: PersonFieldProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();

  function handleSelect(selectedPerson: Person): void {
    onSelect(selectedPerson);
    picker.close();
  }

  return (
    <>
      <RowGroup>
        {person ? (
          <ReviewedPersonRow
            {...rowProps}
            person={person}
            trailing={
              <TextButton
                label={t('actions.change')}
                isDisabled={rowProps.isDisabled}
                onPress={picker.open}
              />
            }
          />
        ) : (
          <ListRow
            title={label}
            titleColor="accent"
            leading={<IconBadge icon={Plus} />}
            onPress={picker.open}
          />
        )}
      </RowGroup>
      <ParticipantPickerSheet
        isVisible={picker.isOpen}
        title={label}
        selectedPeople={[]}
        onToggle={handleSelect}
        onClose={picker.close}
      />
    </>
  );
}
