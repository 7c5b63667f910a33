import type { PropsWithChildren } from 'react';
import { useOutcomeToken } from '../hooks/useOutcomeToken';
import { ClosureOutcomeScreen } from '../screens/ClosureOutcomeScreen';

/** Shows a closure's outcome in place of the signed-out screens, until the user dismisses it. */
export function ClosureOutcomeGate({ children }: PropsWithChildren) {
  const { data: outcomeToken, isFetched } = useOutcomeToken();
  if (!isFetched) {
    return null;
  }
  return outcomeToken ? (
    <ClosureOutcomeScreen outcomeToken={outcomeToken} />
  ) : (
    children
  );
}
