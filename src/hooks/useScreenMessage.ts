import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import type { Dispatch, SetStateAction } from 'react';

// A route change within this time is the result of the action that set the message, such as
// Save going back. It is shorter than a user's reaction time.
const NAVIGATION_DELAY_MS = 150;

/** State that is cleared after `durationMs`, or when the user leaves the screen that shows it. */
export function useScreenMessage<Message>(
  durationMs: number
): [Message | null, Dispatch<SetStateAction<Message | null>>] {
  const navigationContainer = useContext(NavigationContainerRefContext);
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (message === null) {
      return;
    }
    // A newer message can be set before this effect is cleaned up.
    const clearMessage = () =>
      setMessage((current) => (current === message ? null : current));
    const getRouteKey = () =>
      navigationContainer?.isReady()
        ? navigationContainer.getCurrentRoute()?.key
        : undefined;
    let removeListener: (() => void) | undefined;

    function clearOnRouteChange(): void {
      const routeKey = getRouteKey();
      removeListener = navigationContainer?.addListener('state', () => {
        if (getRouteKey() !== routeKey) {
          clearMessage();
        }
      });
    }

    const timers = [
      setTimeout(clearOnRouteChange, NAVIGATION_DELAY_MS),
      setTimeout(clearMessage, durationMs),
    ];
    return () => {
      timers.forEach((timer) => clearTimeout(timer));
      removeListener?.();
    };
  }, [durationMs, message, navigationContainer]);

  return [message, setMessage];
}
