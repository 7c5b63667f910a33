import X from 'lucide-react-native/icons/x';
import { Chip, ChipRow } from '../../../components';
import { getPersonLabel } from '../../send';
import type { SplitDraftEditor } from '../hooks/useSplitDraft';

interface ParticipantChipsProps {
  editor: SplitDraftEditor;
}

/** The people added so far. The newest is first, so that it shows without scrolling. */
export function ParticipantChips({
  editor: { draft, owner, toggleParticipant },
}: ParticipantChipsProps) {
  const addedPeople = draft.participants
    .filter(({ mobile }) => mobile !== owner.mobile)
    .reverse();
  if (addedPeople.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {addedPeople.map((person) => (
        <Chip
          key={person.mobile}
          label={getPersonLabel(person)}
          icon={X}
          isSelected
          onPress={() => toggleParticipant(person)}
        />
      ))}
    </ChipRow>
  );
}
