import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';

/** Shows "Card ready" when `kycState` changes to verified. */
export function useCardReadyToast(
  kycState: Schemas['User']['kycState'] | undefined
): void {
  const { t } = useTranslation('onboarding');
  const { showToast } = useToast();
  const wasUnverified = useRef(false);

  useEffect(() => {
    if (kycState === 'verified' && wasUnverified.current) {
      showToast(t('cardReady'));
    }
    wasUnverified.current = kycState === 'pending' || kycState === 'rejected';
  }, [kycState, showToast, t]);
}
