import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BrandHeader,
  Button,
  Screen,
  StatusMessage,
} from '../../../components';
import type { ClosureAttempt } from '../hooks/useClosureAttempt';
import { useClosureOutcome } from '../hooks/useClosureOutcome';
import { useClosureAttemptStore } from '../hooks/useClosureAttempt';
import { AccountClosedScreen } from './AccountClosedScreen';

interface ClosureOutcomeScreenProps {
  attempt: ClosureAttempt;
}

export function ClosureOutcomeScreen({ attempt }: ClosureOutcomeScreenProps) {
  const { t } = useTranslation('accountClosure');
  const { deleteAttempt } = useClosureAttemptStore();
  const { data: closure, errorUpdateCount } = useClosureOutcome(attempt);

  // With no closure, the session ended for another reason and the user can sign in again.
  const handleNoClosure = useEffectEvent(deleteAttempt);
  useEffect(() => {
    if (closure === null) {
      handleNoClosure();
    }
  }, [closure]);

  if (closure) {
    return (
      <AccountClosedScreen
        closure={closure}
        userId={attempt.userId}
        onDone={deleteAttempt}
      />
    );
  }
  const hasFailed = errorUpdateCount > 0;
  return (
    <Screen
      header={<BrandHeader />}
      footer={
        hasFailed && (
          <Button
            label={t('outcome.skip')}
            variant="secondary"
            onPress={deleteAttempt}
          />
        )
      }
    >
      {hasFailed ? (
        <StatusMessage
          icon={CloudOff}
          color="warning"
          title={t('outcome.unknownTitle')}
          message={t('outcome.unknownMessage')}
        />
      ) : (
        <StatusMessage
          icon={Clock}
          title={t('outcome.checkingTitle')}
          message={t('outcome.checkingMessage')}
        />
      )}
    </Screen>
  );
}
