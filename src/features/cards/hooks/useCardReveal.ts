import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { unwrapResponse, useApi, useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../components';
import { useAppState, useHasPassed } from '../../../hooks';
import { useStepUp } from '../../device-auth';

type CardSecrets = Schemas['RevealedCard'] & { deadlineMs: number };

export interface CardReveal {
  /** Null while the card is masked. */
  secrets: CardSecrets | null;
  isPending: boolean;
  showSecrets: () => void;
  hideSecrets: () => void;
}

/** Keeps a card's number, expiry and CVV in component state, for as long as they may be shown. */
export function useCardReveal(cardId: string): CardReveal {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  const { showErrorToast } = useToast();
  const [secrets, setSecrets] = useState<CardSecrets | null>(null);

  const { mutate, isPending } = useMutation({
    // Resolves to nothing, so the mutation cache never stores the response.
    async mutationFn() {
      const response = await sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.POST('/cards/{id}/reveal', {
            params: { path: { id: cardId } },
            body: { stepUpProof },
          })
        )
      );
      const deadlineMs = Date.now() + response.displaySeconds * 1000;
      setSecrets({ ...response, deadlineMs });
    },
    onError: showErrorToast,
  });

  const appState = useAppState();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const hasExpired = useHasPassed(secrets?.deadlineMs);
  const mustDiscard =
    appState === 'background' || !isFocused || isOffline || hasExpired;
  if (secrets !== null && mustDiscard) {
    setSecrets(null);
  }

  // iOS is inactive in the app switcher, so becoming inactive discards the secrets. It is also
  // inactive until the Face ID prompt has closed, so a response that arrives then is only hidden.
  const isInactive = appState === 'inactive';
  useEffect(() => {
    if (isInactive) {
      setSecrets(null);
    }
  }, [isInactive]);

  return {
    secrets: isInactive ? null : secrets,
    isPending,
    showSecrets: () => mutate(),
    hideSecrets: () => setSecrets(null),
  };
}
