import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, ErrorNotice, Screen } from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { CancellationOutcome } from '../components/CancellationOutcome';
import { CancellationReasons } from '../components/CancellationReasons';
import { CardContent } from '../components/CardContent';
import { CardRow } from '../components/CardRow';
import { FreezeToggleNotice } from '../components/FreezeToggleNotice';
import { useCancelCard } from '../hooks/useCancelCard';
import type { CancellationReason } from '../hooks/useCancelCard';
import { useCard } from '../hooks/useCards';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';

export function CancelCardScreen({
  navigation,
  route,
}: StackScreenProps<'CancelCard'>) {
  const { t } = useTranslation('cards', { keyPrefix: 'cancellation' });
  const { cardId } = route.params;
  const openCard = useCard(cardId);
  const cancelCard = useCancelCard();
  const returnToCardTab = useReturnToCardTab();
  const confirmation = useDisclosure();
  const [reason, setReason] = useState<CancellationReason | null>(null);

  function handleConfirm(): void {
    if (openCard === undefined || reason === null) {
      return;
    }
    cancelCard.mutate(
      { card: openCard, reason },
      {
        onSuccess: () =>
          openCard.type === 'physical'
            ? navigation.replace('OrderCard')
            : returnToCardTab(),
      }
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={
        openCard && (
          <>
            <ErrorNotice error={cancelCard.error} />
            <Button
              label={t('submit')}
              variant="danger"
              isDisabled={reason === null}
              isLoading={cancelCard.isPending}
              requiresConnection
              onPress={confirmation.open}
            />
          </>
        )
      }
    >
      <CardContent cardId={cardId}>
        {(card) => (
          <>
            <CardRow card={card} />
            <FreezeToggleNotice
              cardId={cardId}
              action="freeze"
              actionLabel={t('freezeAction')}
              title={t('freezeTitle')}
              message={t('freezeMessage')}
            />
            <CancellationReasons
              card={card}
              selectedReason={reason}
              onSelect={setReason}
            />
            <CancellationOutcome cardType={card.type} />
          </>
        )}
      </CardContent>
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        isDestructive
        onConfirm={handleConfirm}
        onClose={confirmation.close}
      />
    </Screen>
  );
}
