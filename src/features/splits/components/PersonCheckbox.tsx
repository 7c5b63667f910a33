import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Touchable } from '../../../components';
import { colors, tw } from '../../../theme';
import { PersonRow } from '../../contacts';
import type { Person } from '../../contacts';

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
        trailing={
          <View
            style={tw.style(
              'size-6 items-center justify-center rounded-full',
              isChecked ? 'bg-accent' : 'border-2 border-text-muted'
            )}
          >
            {isChecked && (
              <Check size={15} strokeWidth={3} color={colors['on-accent']} />
            )}
          </View>
        }
      />
    </Touchable>
  );
}
