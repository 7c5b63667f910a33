import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AppText, IconBadge, RowGroup, Section } from '../../../components';
import { useTheme } from '../../../theme';
import type { Card } from '../hooks/useCards';
import { ControlSwitchRow } from './ControlSwitchRow';
import { DccAllowance } from './DccAllowance';
import { OtherWalletsControl } from './OtherWalletsControl';

interface TravelControlsProps {
  card: Card;
}

/** The opt-in controls, each with an explanation. */
export function TravelControls({ card }: TravelControlsProps) {
  const { t } = useTranslation('cards');
  const { tw } = useTheme();
  return (
    <Section title={t('controls.travelTitle')}>
      <RowGroup>
        <ControlSwitchRow
          card={card}
          controlName="isDccBlocked"
          title={t('dcc.title')}
          leading={<IconBadge icon={ShieldCheck} color="transport" />}
        />
        <AppText variant="caption" color="text-muted" style={tw`pb-3`}>
          {t('dcc.explanation')}
        </AppText>
        {card.controls.isDccBlocked && <DccAllowance card={card} />}
      </RowGroup>
      <OtherWalletsControl
        card={card}
        explanation={t('controls.otherWalletsExplanation')}
      />
    </Section>
  );
}
