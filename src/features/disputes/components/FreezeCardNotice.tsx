import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { useCard, useSetCardFrozen } from '../../cards';

interface FreezeCardNoticeProps {
  cardId: string;
}

/** Offers to freeze the card while it is active. */
export function FreezeCardNotice({ cardId }: FreezeCardNoticeProps) {
  const { t } = useTranslation('disputes');
  const isOffline = useIsOffline();
  const setCardFrozen = useSetCardFrozen();
  const card = useCard(cardId);
  if (card?.state !== 'active') {
    return null;
  }

  return (
    <Notice
      color="warning"
      title={t('freeze.title')}
      message={t('freeze.message')}
      action={{
        label: t('freeze.action'),
        isDisabled: isOffline || setCardFrozen.isPending,
        onPress: () =>
          setCardFrozen.mutate({ cardId: card.id, isFrozen: true }),
      }}
    />
  );
}
