import type { AppServices, KeyValueStore } from '../services';
import { createApiClient, unwrapResponse } from './client';
import type { ApiClient } from './client';
import { CancelledError, isLoginEnded } from './errors';
import { queueSignOut } from './queuedSignOuts';
import {
  SESSION_KEY_PREFIX,
  clearSessionStorage,
  saveTokens,
} from './sessionStorage';
import { FILE_TRANSFER_TIMEOUT_MS } from './transport';
import type { Transport } from './transport';
import type { Schemas } from './types';

/** Why the app is signed out although the user did not choose Sign out. */
export type SessionEndReason = 'deviceRemoved' | 'revoked' | 'restoreFailed';

/** One user's sign-in. Once it ends, its responses are discarded and its writes are ignored. */
export interface Session {
  api: ApiClient;
  /** The API with a timeout long enough for uploads and downloads. */
  fileTransferApi: ApiClient;
  /** Unencrypted storage that is erased when the session ends. */
  storage: Omit<KeyValueStore, 'getAllKeys'>;
  getAccessToken(): string;
  /** Renews the tokens, and ends the session if the server has revoked them. */
  refreshTokens(): Promise<void>;
  /** Erases the session's tokens and storage, and sends no request. */
  end(reason?: SessionEndReason): Promise<void>;
  /** Calls `end`, and queues a request that revokes the login once the server is reachable. */
  signOut(): Promise<void>;
}

interface SessionOptions {
  services: Pick<AppServices, 'cacheStore' | 'server' | 'tokenStore'>;
  transport: Transport;
  initialTokens: Schemas['TokenPair'];
  onEnd: (reason?: SessionEndReason) => void;
}

export function createSession({
  services,
  transport,
  initialTokens,
  onEnd,
}: SessionOptions): Session {
  const { cacheStore, server } = services;
  const publicApi = createApiClient(server.apiUrl, transport);
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;
  let isEnded = false;

  async function end(reason?: SessionEndReason): Promise<void> {
    if (!isEnded) {
      isEnded = true;
      await clearSessionStorage(services).finally(() => onEnd(reason));
    }
  }

  function throwIfEnded(): void {
    if (isEnded) {
      throw new CancelledError('The session has ended.');
    }
  }

  async function rotateTokens(): Promise<void> {
    try {
      tokens = await unwrapResponse(
        publicApi.POST('/auth/refresh', {
          body: { refreshToken: tokens.refreshToken },
        })
      );
    } catch (error) {
      if (!isLoginEnded(error)) {
        throw error;
      }
      await end('revoked');
    }
    throwIfEnded();
    await saveTokens(services, tokens);
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  const sendWithToken: Transport = async (request, timeoutMs) => {
    throwIfEnded();
    const authorizedRequest = request.clone();
    authorizedRequest.headers.set(
      'Authorization',
      `Bearer ${tokens.accessToken}`
    );
    const response = await transport(authorizedRequest, timeoutMs);
    throwIfEnded();
    return response;
  };

  const sendWithRefresh: Transport = async (request, timeoutMs) => {
    const sentTokens = tokens;
    const response = await sendWithToken(request, timeoutMs);
    if (response.status !== 401) {
      return response;
    }
    // Another request may have renewed the tokens while this one was in flight.
    if (tokens === sentTokens) {
      await refreshTokens();
    }
    return sendWithToken(request, timeoutMs);
  };

  return {
    api: createApiClient(server.apiUrl, sendWithRefresh),
    fileTransferApi: createApiClient(
      server.apiUrl,
      sendWithRefresh,
      FILE_TRANSFER_TIMEOUT_MS
    ),
    storage: {
      getItem: async (key) =>
        isEnded ? null : cacheStore.getItem(SESSION_KEY_PREFIX + key),
      async setItem(key, value) {
        if (!isEnded) {
          await cacheStore.setItem(SESSION_KEY_PREFIX + key, value);
        }
      },
      async removeItem(key) {
        if (!isEnded) {
          await cacheStore.removeItem(SESSION_KEY_PREFIX + key);
        }
      },
    },
    getAccessToken: () => tokens.accessToken,
    refreshTokens,
    end,
    signOut: () =>
      queueSignOut(services.tokenStore, tokens.refreshToken).finally(end),
  };
}
