import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, Section } from '../../../components';
import type { Card } from '../hooks/useCards';

const REPLACEMENT_ICONS = { virtual: Zap, physical: Truck };

interface CancellationOutcomeProps {
  cardType: Card['type'];
}

export function CancellationOutcome({ cardType }: CancellationOutcomeProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'cancellation' });
  return (
    <Section title={t('outcomeTitle')}>
      <RowGroup>
        <ListRow
          title={t(`replacements.${cardType}.title`)}
          subtitle={t(`replacements.${cardType}.subtitle`)}
          leading={
            <IconBadge icon={REPLACEMENT_ICONS[cardType]} color="warning" />
          }
        />
        <ListRow
          title={t('moneyTitle')}
          subtitle={t('moneySubtitle')}
          leading={<IconBadge icon={Wallet} color="success" />}
        />
      </RowGroup>
    </Section>
  );
}
