import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useHasLockOverlay } from '../hooks';
import { useServices } from '../services';
import { createRequiredContext } from '../utils/createRequiredContext';
import { parseLink } from './parseLink';
import type { StackRoute } from './routes';

interface PendingLink {
  route: StackRoute | null;
  setRoute: (route: StackRoute | null) => void;
}

const [PendingLinkContext, usePendingLink] =
  createRequiredContext<PendingLink>('PendingLinkContext');

/** Keeps the latest link through sign-in, verification and the app lock. */
export function PendingLinkProvider({ children }: PropsWithChildren) {
  const { linkReceiver, server } = useServices();
  const [route, setRoute] = useState<StackRoute | null>(null);

  useEffect(
    () =>
      linkReceiver.subscribe((url) => setRoute(parseLink(url, server.apiUrl))),
    [linkReceiver, server]
  );

  return (
    <PendingLinkContext value={{ route, setRoute }}>
      {children}
    </PendingLinkContext>
  );
}

/** Opens each link above the current screen. Render it after the navigator. */
export function PendingLinkOpener() {
  const navigation = useNavigation();
  const hasLockOverlay = useHasLockOverlay();
  const { route, setRoute } = usePendingLink();

  useEffect(() => {
    if (route !== null && !hasLockOverlay) {
      setRoute(null);
      // `navigate` would replace the record of an open screen with the same name.
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }, [hasLockOverlay, navigation, route, setRoute]);

  return null;
}
