import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import MailX from 'lucide-react-native/icons/mail-x';
import ScanLine from 'lucide-react-native/icons/scan-line';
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
import type { ReportReason } from '../hooks/useCardReport';
import type { Card } from '../hooks/useCards';

const OPTIONS = {
  fraud: { reason: 'fraud', icon: Flag },
  lost: { reason: 'lost', icon: SearchX },
  stolen: { reason: 'stolen', icon: ShieldAlert },
  skimmed: { reason: 'skimmed', icon: ScanLine },
  keptByAtm: { reason: 'kept_by_atm', icon: Landmark },
  damaged: { reason: 'damaged', icon: Wrench },
  notReceived: { reason: 'not_received', icon: MailX },
  phoneLost: { reason: 'lost', icon: Smartphone },
  detailsStolen: { reason: 'stolen', icon: ShieldAlert },
} as const;

interface ReportReasonsProps {
  card: Card;
  selectedReason: ReportReason | null;
  onSelect: (reason: ReportReason) => void;
}

function listOptionNames(card: Card): (keyof typeof OPTIONS)[] {
  if (card.type === 'virtual') {
    return ['fraud', 'detailsStolen', 'phoneLost'];
  }
  return isCardActivated(card)
    ? ['lost', 'stolen', 'fraud', 'skimmed', 'keptByAtm', 'damaged']
    : ['notReceived', 'lost', 'stolen', 'damaged'];
}

export function ReportReasons({
  card,
  selectedReason,
  onSelect,
}: ReportReasonsProps) {
  const { t } = useTranslation('secureCard');
  const options = listOptionNames(card).map((name) => ({
    name,
    ...OPTIONS[name],
  }));
  return (
    <Section title={t('reasonTitle')}>
      <RowGroup>
        {options.map(({ reason, name, icon }) => (
          <ListRow
            key={reason}
            title={t(`reasons.${name}`)}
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
