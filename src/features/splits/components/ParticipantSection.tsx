import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Chip,
  ChipRow,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatMoney } from '../../../utils/money';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import type { SplitDraftEditor } from '../hooks/useSplitDraft';
import { useSplitLimits } from '../hooks/useSplitQueries';
import { computeEqualShares } from '../splitDraft';
import type { Participant } from '../splitDraft';
import type { SplitDraftErrors } from '../validateSplitDraft';
import { ParticipantPickerSheet } from './ParticipantPickerSheet';
import { ParticipantRow } from './ParticipantRow';

const MODES = ['equal', 'custom'] as const;

interface ParticipantSectionProps {
  editor: SplitDraftEditor;
  shareErrors: SplitDraftErrors['shares'];
}

export function ParticipantSection({
  editor,
  shareErrors,
}: ParticipantSectionProps) {
  const { t } = useTranslation('splits');
  const picker = useDisclosure();
  const maxCount = useSplitLimits().data?.maxParticipantCount ?? Infinity;
  const { draft, owner } = editor;
  const equalShares = computeEqualShares(draft);

  function buildShareProps(participant: Participant, index: number) {
    if (draft.mode === 'equal') {
      const share = equalShares[index];
      return { shareText: share && formatMoney(share, draft.currency) };
    }
    const parsedShare = parseAmount(participant.amountText, draft.currency);
    return {
      error: shareErrors?.[index] ?? getTypingError(parsedShare),
      onAmountTextChange: (text: string) => editor.typeShare(participant, text),
    };
  }

  function handleAddPeople(): void {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <Section title={t('create.people')}>
      <ChipRow>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`create.modes.${mode}`)}
            isSelected={mode === draft.mode}
            onPress={() => editor.selectMode(mode)}
          />
        ))}
      </ChipRow>
      <RowGroup>
        {draft.participants.map((participant, index) => (
          <ParticipantRow
            key={participant.mobile}
            participant={participant}
            currency={draft.currency}
            totalText={draft.totalText}
            isOwner={participant.mobile === owner.mobile}
            onRemove={() => editor.toggleParticipant(participant)}
            {...buildShareProps(participant, index)}
          />
        ))}
        <ListRow
          title={t('create.addPeople')}
          titleColor="accent"
          leading={<IconBadge icon={Plus} />}
          trailing={null}
          onPress={handleAddPeople}
        />
        {!editor.hasParticipant(owner) && (
          <ListRow
            title={t('create.includeMe')}
            titleColor="accent"
            leading={<IconBadge icon={User} />}
            trailing={null}
            onPress={() => editor.toggleParticipant(owner)}
          />
        )}
      </RowGroup>
      <ParticipantPickerSheet
        isVisible={picker.isOpen}
        title={t('create.addPeople')}
        selectedPeople={draft.participants}
        limitMessage={
          draft.participants.length >= maxCount
            ? t('picker.full', { maxCount })
            : undefined
        }
        onToggle={editor.toggleParticipant}
        onClose={picker.close}
      />
    </Section>
  );
}
