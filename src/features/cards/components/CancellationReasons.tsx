import MailX from 'lucide-react-native/icons/mail-x';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  SelectionMark,
} from '../../../components';
import { isCardActivated } from '../cardSelectors';
import type { CancellationReason } from '../hooks/useCancelCard';
import type { Card } from '../hooks/useCards';

const VIRTUAL_OPTIONS = [
  { reason: 'stolen', labelKey: 'detailsStolen', icon: ShieldAlert },
  { reason: 'lost', labelKey: 'phoneLost', icon: Smartphone },
] as const;
const PHYSICAL_OPTIONS = [
  { reason: 'lost', labelKey: 'lost', icon: SearchX },
  { reason: 'stolen', labelKey: 'stolen', icon: ShieldAlert },
  { reason: 'damaged', labelKey: 'damaged', icon: Wrench },
] as const;
const UNACTIVATED_OPTIONS = [
  { reason: 'not_received', labelKey: 'notReceived', icon: MailX },
  ...PHYSICAL_OPTIONS,
] as const;

interface CancellationReasonsProps {
  card: Card;
  selectedReason: CancellationReason | null;
  onSelect: (reason: CancellationReason) => void;
}

function listReasonOptions(card: Card) {
  if (card.type === 'virtual') {
    return VIRTUAL_OPTIONS;
  }
  return isCardActivated(card) ? PHYSICAL_OPTIONS : UNACTIVATED_OPTIONS;
}

export function CancellationReasons({
  card,
  selectedReason,
  onSelect,
}: CancellationReasonsProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'cancellation' });
  return (
    <Section title={t('reasonTitle')}>
      <RowGroup>
        {listReasonOptions(card).map(({ reason, labelKey, icon }) => (
          <ListRow
            key={reason}
            title={t(`reasons.${labelKey}`)}
            leading={<IconBadge icon={icon} />}
            isSelected={reason === selectedReason}
            trailing={<SelectionMark isSelected={reason === selectedReason} />}
            onPress={() => onSelect(reason)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
