import { SelectionMark, Touchable } from '../../../components';
import { PersonRow } from '../../send';
import type { Person } from '../../send';

interface PersonCheckboxProps {
  person: Person;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PersonCheckbox({
  person,
  isChecked,
  ...touchableProps
}: PersonCheckboxProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} {...touchableProps}>
      <PersonRow
        person={person}
        trailing={<SelectionMark isSelected={isChecked} />}
      />
    </Touchable>
  );
}
