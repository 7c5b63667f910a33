import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { createRequiredContext } from '../utils/createRequiredContext';
import { createApiClient } from './client';
import { createTransport } from './transport';
import type { Transport } from './transport';

const PROBE_INTERVAL_MS = 4_000;

const [TransportContext, useTransport] =
  createRequiredContext<Transport>('TransportContext');
const [OfflineContext, useIsOffline] =
  createRequiredContext<boolean>('OfflineContext');

export { useIsOffline, useTransport };

/** The app is offline while the phone has no network or the last request did not reach the API. */
export function ConnectivityProvider({ children }: PropsWithChildren) {
  const { networkMonitor, server } = useServices();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isReachable, setIsReachable] = useState(true);
  const transport = useMemo(
    () => createTransport(server, setIsReachable),
    [server]
  );
  const lastProbeAtMs = useRef(0);
  const isOffline = !hasNetwork || !isReachable;

  useEffect(() => networkMonitor.subscribe(setHasNetwork), [networkMonitor]);

  useEffect(() => {
    if (isReachable || !hasNetwork) {
      return;
    }
    // `transport` sets `isReachable` from the result of each probe.
    const api = createApiClient(server.apiUrl, transport);
    function probeServer(): void {
      lastProbeAtMs.current = Date.now();
      api.GET('/support').catch(() => null);
    }
    // A successful probe triggers a refetch. If that fails, an immediate probe would loop.
    if (Date.now() - lastProbeAtMs.current >= PROBE_INTERVAL_MS) {
      probeServer();
    }
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, isReachable, server, transport]);

  // React Query refetches on reconnection and on return to the foreground.
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState !== 'background')
    );
    return () => subscription.remove();
  }, []);

  return (
    <TransportContext value={transport}>
      <OfflineContext value={isOffline}>{children}</OfflineContext>
    </TransportContext>
  );
}
