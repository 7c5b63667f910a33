import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { LockOverlayHost } from '../../../components';
import { LockOverlayContext } from '../../../hooks';
import { ServicesContext, useServices } from '../../../services';
import { useAppLock } from '../hooks/useAppLock';
import { useKeyStatus } from '../hooks/useEnrolment';
import { useLockedInput } from '../hooks/useLockedInput';
import { usePrivacyCover } from '../hooks/usePrivacyCover';
import { useUnlockPrompt } from '../hooks/useUnlockPrompt';
import { LockScreen } from '../screens/LockScreen';
import { PasswordLockScreen } from '../screens/PasswordLockScreen';
import { trackSystemDialogs } from '../trackSystemDialogs';
import { PrivacyOverlay } from './PrivacyOverlay';

/** Covers `children` and their sheets while the app is locked or out of the foreground. */
export function AppLockProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const tracker = useMemo(() => trackSystemDialogs(services), [services]);
  const isOutOfForeground = usePrivacyCover(tracker);
  const { status, unlock } = useAppLock(tracker.isSystemDialogOpen);
  const isLocked = status === 'locked';
  // Also offline: an outdated key accepts a new face, and a thief can turn on flight mode.
  const needsPassword = useKeyStatus() !== 'usable';
  const showUnlockPrompt = useUnlockPrompt(isLocked && !needsPassword, unlock);
  useLockedInput(isLocked);

  function renderOverlay(): ReactElement | null {
    if (isLocked) {
      return needsPassword ? (
        <PasswordLockScreen onVerified={unlock} />
      ) : (
        <LockScreen onUnlock={showUnlockPrompt} />
      );
    }
    return status === 'unknown' || isOutOfForeground ? (
      <PrivacyOverlay />
    ) : null;
  }

  return (
    <ServicesContext value={tracker.trackedServices}>
      <LockOverlayContext value={renderOverlay()}>
        <LockOverlayHost>{children}</LockOverlayHost>
      </LockOverlayContext>
    </ServicesContext>
  );
}
