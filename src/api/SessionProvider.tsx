import { useCallback, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { logError, useServices } from '../services';
import { createRequiredContext } from '../utils/createRequiredContext';
import { createApiClient } from './client';
import type { ApiClient } from './client';
import { useIsOffline, useTransport } from './ConnectivityProvider';
import { QueryCacheProvider } from './QueryCacheProvider';
import { sendQueuedSignOuts } from './queuedSignOuts';
import { createSession } from './session';
import type { Session, SessionEndReason } from './session';
import {
  clearSessionStorage,
  restoreTokens,
  saveTokens,
} from './sessionStorage';
import type { Schemas } from './types';

interface Authentication {
  session: Session | null;
  /** Whether `session` came from the keychain at launch, as opposed to a sign-in. */
  isSessionRestored: boolean;
  sessionEndReason: SessionEndReason | undefined;
  api: ApiClient;
  clearSessionEndReason(): void;
  startSession(tokens: Schemas['TokenPair']): Promise<void>;
}

const [AuthenticationContext, useAuthentication] =
  createRequiredContext<Authentication>('AuthenticationContext');

export { useAuthentication };

/** Returns the API client, which carries the bearer token while a user is signed in. */
export function useApi(): ApiClient {
  return useAuthentication().api;
}

export function useSession(): Session {
  const { session } = useAuthentication();
  if (session === null) {
    throw new Error('useSession was called while no user is signed in.');
  }
  return session;
}

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const transport = useTransport();
  const isOffline = useIsOffline();
  const publicApi = useMemo(
    () => createApiClient(services.server.apiUrl, transport),
    [services, transport]
  );
  const [session, setSession] = useState<Session | null>(null);
  const [sessionEndReason, setSessionEndReason] = useState<SessionEndReason>();
  const [isRestoring, setIsRestoring] = useState(true);
  const [hasSignedIn, setHasSignedIn] = useState(false);

  const openSession = useCallback(
    (initialTokens: Schemas['TokenPair']) =>
      setSession(
        createSession({
          services,
          transport,
          initialTokens,
          onEnd(reason) {
            // After an offline sign-out, the server pushes until the queued sign-out reaches it.
            services.unregisterPush();
            services.fileCleaner.deleteAllFiles();
            setSessionEndReason(reason);
            setSession(null);
          },
        })
      ),
    [services, transport]
  );

  useEffect(() => {
    restoreTokens(services)
      .then((tokens) => tokens && openSession(tokens))
      // Nothing is erased, so the next launch can still restore the session.
      .catch((error) => {
        logError(services.errorReporter, 'restoreSession', error);
        setSessionEndReason('restoreFailed');
      })
      .finally(() => setIsRestoring(false));
  }, [openSession, services]);

  // An abandoned form or a killed process leaves files behind.
  useEffect(() => services.fileCleaner.deleteAllFiles(), [services]);

  // A failed sign-out stays queued for the next launch, reconnection or change of `session`.
  useEffect(() => {
    if (!isOffline) {
      sendQueuedSignOuts(services.tokenStore, publicApi).catch((error) =>
        logError(services.errorReporter, 'sendQueuedSignOuts', error)
      );
    }
  }, [isOffline, publicApi, services, session]);

  const authentication = useMemo<Authentication>(
    () => ({
      session,
      isSessionRestored: session !== null && !hasSignedIn,
      sessionEndReason,
      api: session?.api ?? publicApi,
      clearSessionEndReason: () => setSessionEndReason(undefined),
      async startSession(tokens) {
        await clearSessionStorage(services);
        await saveTokens(services, tokens);
        setHasSignedIn(true);
        openSession(tokens);
      },
    }),
    [hasSignedIn, openSession, publicApi, services, session, sessionEndReason]
  );

  if (isRestoring) {
    return null;
  }
  return (
    <AuthenticationContext value={authentication}>
      {/* The key discards all cached data and screen state at sign-in and sign-out. */}
      <QueryCacheProvider
        key={session ? 'signedIn' : 'signedOut'}
        storage={session?.storage}
      >
        {children}
      </QueryCacheProvider>
    </AuthenticationContext>
  );
}
