import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { useSetCardFrozen } from '../hooks/useSetCardFrozen';

interface FreezeSuggestionProps {
  cardId: string;
}

/** Offers the reversible alternative to cancelling a card. */
export function FreezeSuggestion({ cardId }: FreezeSuggestionProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'cancellation' });
  const isOffline = useIsOffline();
  const setCardFrozen = useSetCardFrozen();
  return (
    <Notice
      title={t('freezeTitle')}
      message={t('freezeMessage')}
      action={{
        label: t('freezeAction'),
        isDisabled: isOffline || setCardFrozen.isPending,
        onPress: () => setCardFrozen.mutate({ cardId, isFrozen: true }),
      }}
    />
  );
}
