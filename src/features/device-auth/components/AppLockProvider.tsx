import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { CoverHost } from '../../../components';
import { CoverContext, useAppState } from '../../../hooks';
import { ServicesContext, useServices } from '../../../services';
import { useAppLock } from '../hooks/useAppLock';
import { useUnlockPrompt } from '../hooks/useUnlockPrompt';
import { LockScreen } from '../screens/LockScreen';
import { trackSystemDialogs } from '../trackSystemDialogs';
import { PrivacyCover } from './PrivacyCover';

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

  function renderCover(): ReactElement | null {
    if (status === 'locked') {
      return <LockScreen onUnlock={showUnlockPrompt} />;
    }
    const isOutOfForeground =
      appState === 'inactive' || appState === 'background';
    return status === 'unknown' || isOutOfForeground ? <PrivacyCover /> : null;
  }

  return (
    <ServicesContext value={trackedServices}>
      <CoverContext value={renderCover()}>
        <CoverHost>{children}</CoverHost>
      </CoverContext>
    </ServicesContext>
  );
}
