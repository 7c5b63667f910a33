import { useCallback, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useServices } from '../services';
import { createRequiredContext } from '../utils/createRequiredContext';
import { createApiClient } from './client';
import type { ApiClient } from './client';
import { useTransport } from './ConnectivityProvider';
import { QueryCacheProvider } from './QueryCacheProvider';
import { createSession } from './session';
import type { Session } from './session';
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
  api: ApiClient;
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
  const [session, setSession] = useState<Session | null>(null);
  const [isRestoring, setIsRestoring] = useState(true);
  const [hasSignedIn, setHasSignedIn] = useState(false);

  const openSession = useCallback(
    (initialTokens: Schemas['TokenPair']) =>
      setSession(
        createSession({
          services,
          transport,
          initialTokens,
          onEnd: () => setSession(null),
        })
      ),
    [services, transport]
  );

  useEffect(() => {
    restoreTokens(services)
      .then((tokens) => tokens && openSession(tokens))
      .finally(() => setIsRestoring(false));
  }, [openSession, services]);

  const authentication = useMemo<Authentication>(
    () => ({
      session,
      isSessionRestored: session !== null && !hasSignedIn,
      api: session?.api ?? createApiClient(services.server.apiUrl, transport),
      async startSession(tokens) {
        await clearSessionStorage(services);
        await saveTokens(services, tokens);
        setHasSignedIn(true);
        openSession(tokens);
      },
    }),
    [hasSignedIn, openSession, services, session, transport]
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
