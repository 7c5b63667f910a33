import Banknote from 'lucide-react-native/icons/banknote';
import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { IconBadge, RowGroup, Section } from '../../../components';
import type { Card } from '../hooks/useCards';
import { ControlSwitchRow } from './ControlSwitchRow';
import { DailyLimitRow } from './DailyLimitRow';

interface SpendingControlsProps {
  card: Card;
}

export function SpendingControls({ card }: SpendingControlsProps) {
  const { t } = useTranslation('cards');
  // A virtual card has no PIN for an ATM. If an earlier release turned the switch off, it stays
  // until it is on again, because it also declines cash over a counter.
  const hasAtmSwitch = card.type === 'physical' || !card.controls.isAtmEnabled;
  return (
    <Section title={t('controls.spendingTitle')}>
      <RowGroup>
        <ControlSwitchRow
          card={card}
          controlName="isOnlineEnabled"
          title={t('controls.online')}
          subtitle={t('controls.onlineSubtitle')}
          leading={<IconBadge icon={Globe} />}
        />
        <ControlSwitchRow
          card={card}
          controlName="isInStoreEnabled"
          title={t('controls.inStore')}
          subtitle={t(`controls.inStoreSubtitles.${card.type}`)}
          leading={<IconBadge icon={Store} color="food" />}
        />
        {hasAtmSwitch && (
          <ControlSwitchRow
            card={card}
            controlName="isAtmEnabled"
            title={t('controls.atm')}
            subtitle={t('controls.atmSubtitle')}
            leading={<IconBadge icon={Banknote} color="success" />}
          />
        )}
        <DailyLimitRow card={card} />
      </RowGroup>
    </Section>
  );
}
