import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { useCard } from '../hooks/useCards';
import { useSetCardFrozen } from '../hooks/useSetCardFrozen';

interface FreezeToggleNoticeProps {
  cardId: string;
  action: 'freeze' | 'unfreeze';
  actionLabel: string;
  color?: 'warning';
  title: string;
  message: string;
}

/** Offers `action` on a card. Renders nothing if the card's state does not allow it. */
export function FreezeToggleNotice({
  cardId,
  action,
  actionLabel,
  ...noticeProps
}: FreezeToggleNoticeProps) {
  const isOffline = useIsOffline();
  const card = useCard(cardId);
  const setCardFrozen = useSetCardFrozen();
  const requiredState = action === 'freeze' ? 'active' : 'frozen';
  if (card?.state !== requiredState) {
    return null;
  }
  return (
    <Notice
      {...noticeProps}
      action={{
        label: actionLabel,
        isDisabled: isOffline || setCardFrozen.isPending,
        onPress: () =>
          setCardFrozen.mutate({ cardId, isFrozen: action === 'freeze' }),
      }}
    />
  );
}
