import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { LockOverlayHost } from '../../../components';
import { LockOverlayContext, useAppState } from '../../../hooks';
import { ServicesContext, useServices } from '../../../services';
import { useAppLock } from '../hooks/useAppLock';
import { useEnrolment } from '../hooks/useEnrolment';
import { useLockedInput } from '../hooks/useLockedInput';
import { useUnlockPrompt } from '../hooks/useUnlockPrompt';
import { LockScreen } from '../screens/LockScreen';
import { PasswordLockScreen } from '../screens/PasswordLockScreen';
import { trackSystemDialogs } from '../trackSystemDialogs';
import { PrivacyOverlay } from './PrivacyOverlay';

/** Covers `children` and their sheets while the app is locked or out of the foreground. */
export function AppLockProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { trackedServices, isSystemDialogOpen } = useMemo(
    () => trackSystemDialogs(services),
    [services]
  );
  const appState = useAppState();
  const { status, unlock } = useAppLock(isSystemDialogOpen);
  const isLocked = status === 'locked';
  const needsPassword = useEnrolment().data?.isKeyDeleted ?? false;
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
    const isOutOfForeground =
      appState === 'inactive' || appState === 'background';
    return status === 'unknown' || isOutOfForeground ? (
      <PrivacyOverlay />
    ) : null;
  }

  return (
    <ServicesContext value={trackedServices}>
      <LockOverlayContext value={renderOverlay()}>
        <LockOverlayHost>{children}</LockOverlayHost>
      </LockOverlayContext>
    </ServicesContext>
  );
}
