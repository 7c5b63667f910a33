import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { createRequiredContext } from '../utils/createRequiredContext';
import { createConnectivityMonitor } from './connectivityMonitor';
import type { Transport } from './transport';

const [TransportContext, useTransport] =
  createRequiredContext<Transport>('TransportContext');
const [OfflineContext, useIsOffline] =
  createRequiredContext<boolean>('OfflineContext');
const [UpdateRequiredContext, useIsUpdateRequired] =
  createRequiredContext<boolean>('UpdateRequiredContext');

export { useIsOffline, useIsUpdateRequired, useTransport };

export function ConnectivityProvider({ children }: PropsWithChildren) {
  const { networkMonitor, server } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  const [isUpdateRequired, setIsUpdateRequired] = useState(false);
  const monitor = useMemo(
    () => createConnectivityMonitor(server, setIsOffline, setIsUpdateRequired),
    [server]
  );

  useEffect(
    () => networkMonitor.subscribe(monitor.setHasNetwork),
    [monitor, networkMonitor]
  );

  // React Query refetches on reconnection and on return to the foreground.
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState !== 'background');
      if (appState === 'background') {
        monitor.pauseProbes();
      } else {
        monitor.resumeProbes();
      }
    });
    return () => {
      subscription.remove();
      monitor.pauseProbes();
    };
  }, [monitor]);

  return (
    <TransportContext value={monitor.transport}>
      <OfflineContext value={isOffline}>
        <UpdateRequiredContext value={isUpdateRequired}>
          {children}
        </UpdateRequiredContext>
      </OfflineContext>
    </TransportContext>
  );
}
