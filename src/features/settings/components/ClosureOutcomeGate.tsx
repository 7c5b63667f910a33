import type { PropsWithChildren } from 'react';
import { useClosureAttempt } from '../hooks/useClosureAttempt';
import { ClosureOutcomeScreen } from '../screens/ClosureOutcomeScreen';

/** Shows a closure's outcome in place of the signed-out screens, until the user dismisses it. */
export function ClosureOutcomeGate({ children }: PropsWithChildren) {
  const { data: attempt, isFetched } = useClosureAttempt();
  if (!isFetched) {
    return null;
  }
  return attempt ? <ClosureOutcomeScreen attempt={attempt} /> : children;
}
