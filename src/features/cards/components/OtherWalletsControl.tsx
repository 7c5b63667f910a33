import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { AppText, IconBadge, RowGroup } from '../../../components';
import { useTheme } from '../../../theme';
import type { Card } from '../hooks/useCards';
import { ControlSwitchRow } from './ControlSwitchRow';

interface OtherWalletsControlProps {
  card: Card;
  explanation: string;
}

export function OtherWalletsControl({
  card,
  explanation,
}: OtherWalletsControlProps) {
  const { t } = useTranslation('cards');
  const { tw } = useTheme();
  return (
    <RowGroup>
      <ControlSwitchRow
        card={card}
        controlName="usesOtherWallets"
        title={t('controls.otherWallets')}
        leading={<IconBadge icon={ArrowLeftRight} color="drinks" />}
      />
      <AppText variant="caption" color="text-muted" style={tw`pb-3`}>
        {explanation}
      </AppText>
    </RowGroup>
  );
}
