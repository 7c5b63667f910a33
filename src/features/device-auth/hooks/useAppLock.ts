import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAuthentication } from '../../../api';
import { useEnrolment } from './useEnrolment';

const BACKGROUND_TIMEOUT_MS = 60_000;
// Applies while a system prompt or picker is open, where finding a file can take minutes.
const SYSTEM_DIALOG_TIMEOUT_MS = 10 * 60_000;

interface AppLock {
  /** `unknown` from a cold start until the keychain has been read. */
  status: 'unknown' | 'locked' | 'unlocked';
  unlock: () => void;
}

interface BackgroundPeriod {
  startTimeMs: number;
  timeoutMs: number;
}

/** A negative elapsed time means that the clock was set back, and counts as a timeout. */
function hasTimedOut({ startTimeMs, timeoutMs }: BackgroundPeriod): boolean {
  const elapsedMs = Date.now() - startTimeMs;
  return elapsedMs < 0 || elapsedMs >= timeoutMs;
}

export function useAppLock(isSystemDialogOpen: () => boolean): AppLock {
  const { session, isSessionRestored } = useAuthentication();
  const enrolmentQuery = useEnrolment();
  const [status, setStatus] = useState<AppLock['status']>(
    isSessionRestored ? 'unknown' : 'unlocked'
  );
  // If the enrolment cannot be read, the lock is enabled.
  const isEnabled =
    session !== null &&
    (enrolmentQuery.data?.isAppLockOn ?? enrolmentQuery.isError);

  if (status === 'unknown' && !enrolmentQuery.isPending) {
    setStatus(isEnabled ? 'locked' : 'unlocked');
  }

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let backgroundPeriod: BackgroundPeriod | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        const timeoutMs = isSystemDialogOpen()
          ? SYSTEM_DIALOG_TIMEOUT_MS
          : BACKGROUND_TIMEOUT_MS;
        backgroundPeriod ??= { startTimeMs: Date.now(), timeoutMs };
      } else if (appState === 'active') {
        if (backgroundPeriod !== null && hasTimedOut(backgroundPeriod)) {
          setStatus('locked');
        }
        backgroundPeriod = null;
      }
    });
    return () => subscription.remove();
  }, [isEnabled, isSystemDialogOpen]);

  return { status, unlock: () => setStatus('unlocked') };
}
