import { useTranslation } from 'react-i18next';
import { ListRow, Pill } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { PersonAvatar } from '../../send';
import {
  SHARE_STATE_COLORS,
  getParticipantLabel,
  getShareNote,
} from '../shareLabels';
import type { Share } from '../types';

interface ShareRowProps {
  share: Share;
  currency: string;
  onPress?: () => void;
}

export function ShareRow({ share, currency, onPress }: ShareRowProps) {
  const { t } = useTranslation('splits');
  const amount = formatMoney(share.amount, currency);
  const note = getShareNote(share, currency);

  return (
    <ListRow
      title={getParticipantLabel(share)}
      subtitle={note ? t('detail.amountWithNote', { amount, note }) : amount}
      leading={<PersonAvatar name={share.name} isCurrentUser={share.isMine} />}
      trailing={
        <Pill
          label={t(`shareStates.${share.state}`)}
          color={SHARE_STATE_COLORS[share.state]}
        />
      }
      onPress={onPress}
    />
  );
}
