import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { LockOverlayHost } from '../../../components';
import { LockOverlayContext, useAppState } from '../../../hooks';
import { ServicesContext, useServices } from '../../../services';
import { useAppLock } from '../hooks/useAppLock';
import { useUnlockPrompt } from '../hooks/useUnlockPrompt';
import { LockScreen } from '../screens/LockScreen';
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
  const showUnlockPrompt = useUnlockPrompt(status === 'locked', unlock);

  function renderOverlay(): ReactElement | null {
    if (status === 'locked') {
      return <LockScreen onUnlock={showUnlockPrompt} />;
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
