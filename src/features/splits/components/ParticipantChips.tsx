import X from 'lucide-react-native/icons/x';
import { Chip, ChipRow } from '../../../components';
import { getPersonLabel } from '../../send';
import type { Person } from '../../send';

interface ParticipantChipsProps {
  people: readonly Person[];
  onRemove: (person: Person) => void;
}

/** The people added so far. The newest is first, so that it shows without scrolling. */
export function ParticipantChips({ people, onRemove }: ParticipantChipsProps) {
  if (people.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {[...people].reverse().map((person) => (
        <Chip
          key={person.mobile}
          label={getPersonLabel(person)}
          icon={X}
          isSelected
          onPress={() => onRemove(person)}
        />
      ))}
    </ChipRow>
  );
}
