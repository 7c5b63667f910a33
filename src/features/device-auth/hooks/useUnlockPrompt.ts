import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';

/** Shows the biometric prompt when `isLocked` turns true. Returns a function that shows it again. */
export function useUnlockPrompt(
  isLocked: boolean,
  onVerified: () => void
): () => void {
  const { t } = useTranslation('appLock');
  const { biometricSigner } = useServices();
  const { mutate: showPrompt } = useMutation({
    mutationFn: () => biometricSigner.verifyPresence(t('prompt')),
    onSuccess(isVerified) {
      if (isVerified) {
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
