import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { useCard, useSetCardFrozen } from '../../cards';

interface FrozenCardNoticeProps {
  cardId: string;
}

/** Warns that an approved payment would still be declined. Renders nothing for an active card. */
export function FrozenCardNotice({ cardId }: FrozenCardNoticeProps) {
  const { t } = useTranslation('paymentApprovals', { keyPrefix: 'frozenCard' });
  const isOffline = useIsOffline();
  const card = useCard(cardId);
  const setCardFrozen = useSetCardFrozen();
  if (card?.state !== 'frozen') {
    return null;
  }
  return (
    <Notice
      color="warning"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        isDisabled: isOffline || setCardFrozen.isPending,
        onPress: () => setCardFrozen.mutate({ cardId, isFrozen: false }),
      }}
    />
  );
}
