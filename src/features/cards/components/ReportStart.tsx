import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components';
import { isCardActivated } from '../cardSelectors';
import type { ReportReason } from '../hooks/useCardReport';
import type { Card } from '../hooks/useCards';
import { useSetCardFrozen } from '../hooks/useSetCardFrozen';
import { CardRow } from './CardRow';
import { FreezeToggleNotice } from './FreezeToggleNotice';
import { ReportReasons } from './ReportReasons';

interface ReportStartProps {
  card: Card;
  /** A payment that the user has already said was not theirs. */
  transactionId: string | undefined;
}

/** Asks what happened to `card`, and freezes it before the next step. */
export function ReportStart({ card, transactionId }: ReportStartProps) {
  const { t } = useTranslation(['secureCard', 'common']);
  const navigation = useNavigation();
  const setCardFrozen = useSetCardFrozen();
  const [reason, setReason] = useState<ReportReason | null>(
    transactionId ? 'fraud' : null
  );
  const isActive = card.state === 'active';

  function openNextStep(): void {
    if (reason === null) {
      return;
    }
    if (isCardActivated(card) && reason !== 'damaged') {
      navigation.navigate('ReportPayments', { card, reason, transactionId });
    } else {
      navigation.navigate('ReplaceCard', { card, reason, transactionIds: [] });
    }
  }

  function freezeAndContinue(): void {
    setCardFrozen.mutate(
      { cardId: card.id, isFrozen: true },
      { onSuccess: openNextStep }
    );
  }

  return (
    <Screen
      title={t('title')}
      headerVariant="close"
      footer={
        <Button
          label={t(isActive ? 'freezeAndContinue' : 'common:actions.continue')}
          isDisabled={reason === null}
          isLoading={setCardFrozen.isPending}
          requiresConnection
          onPress={isActive ? freezeAndContinue : openNextStep}
        />
      }
    >
      <CardRow card={card} />
      <FreezeToggleNotice
        cardId={card.id}
        action="freeze"
        actionLabel={t('freezeAction')}
        title={t('freezeTitle')}
        message={t('freezeMessage')}
      />
      <ReportReasons card={card} selectedReason={reason} onSelect={setReason} />
    </Screen>
  );
}
