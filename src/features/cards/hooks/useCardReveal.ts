import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { unwrapResponse, useApi, useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import {
  useAppState,
  useCaptureBlock,
  useHasLockOverlay,
  useHasPassed,
  useToast,
} from '../../../hooks';
import { useStepUp } from '../../device-auth';

// Long enough to paste one field into another app and return for the next.
const MAX_PAUSE_MS = 2 * 60_000;

type CardSecrets = Schemas['RevealedCard'] & {
  deadlineMs: number;
  /** Set while the app is out of view, when the secrets are hidden and their countdown stops. */
  pausedAtMs?: number;
};

export interface CardReveal {
  /** Null while the card is masked. */
  secrets: CardSecrets | null;
  isPending: boolean;
  showSecrets: () => void;
  hideSecrets: () => void;
}

function pauseCountdown(secrets: CardSecrets): CardSecrets {
  return { ...secrets, pausedAtMs: secrets.pausedAtMs ?? Date.now() };
}

/** Returns null after too long a pause, or if the clock was set back during it. */
function resumeCountdown({
  pausedAtMs = Date.now(),
  ...secrets
}: CardSecrets): CardSecrets | null {
  const pauseMs = Date.now() - pausedAtMs;
  return pauseMs < 0 || pauseMs >= MAX_PAUSE_MS
    ? null
    : { ...secrets, deadlineMs: secrets.deadlineMs + pauseMs };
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

  // The block starts with the request, so that it is in force before the secrets render.
  useCaptureBlock(isPending || secrets !== null);

  // iOS is inactive in the app switcher, and until the Face ID prompt has closed.
  const appState = useAppState();
  const isOutOfView =
    useHasLockOverlay() || appState === 'inactive' || appState === 'background';
  const pausedAtMs = secrets?.pausedAtMs;
  const isPaused = pausedAtMs !== undefined;
  useEffect(() => {
    if (secrets !== null && isOutOfView !== isPaused) {
      const updateCountdown = isOutOfView ? pauseCountdown : resumeCountdown;
      setSecrets((current) => current && updateCountdown(current));
    }
  }, [isOutOfView, isPaused, secrets]);

  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const hasExpired = useHasPassed(
    isPaused ? pausedAtMs + MAX_PAUSE_MS : secrets?.deadlineMs
  );
  if (secrets !== null && (!isFocused || isOffline || hasExpired)) {
    setSecrets(null);
  }

  return {
    secrets: isOutOfView || isPaused ? null : secrets,
    isPending,
    showSecrets: () => mutate(),
    hideSecrets: () => setSecrets(null),
  };
}
