import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeySigner } from './useKeySigner';

// A plain prompt accepts any enrolled face. Signing needs the key, which a new face invalidates.
const UNLOCK_PAYLOAD = 'unlock';

/** Shows the biometric prompt when `isLocked` turns true. Returns a function that shows it again. */
export function useUnlockPrompt(
  isLocked: boolean,
  onVerified: () => void
): () => void {
  const { t } = useTranslation('appLock');
  const signPayload = useKeySigner();
  const { mutate: showPrompt } = useMutation({
    mutationFn: () => signPayload(UNLOCK_PAYLOAD, t('prompt')),
    onSuccess({ status }) {
      if (status === 'signed') {
        onVerified();
      }
    },
  });

  useEffect(() => {
    if (isLocked) {
      showPrompt();
    }
  }, [isLocked, showPrompt]);

  return showPrompt;
}
