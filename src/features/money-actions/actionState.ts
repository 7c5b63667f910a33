export interface Attempt<Input> {
  idempotencyKey: string;
  input: Input;
}

export type ActionOutcome =
  // With `requiresUserAction`, the server accepted the request, and no money has moved yet.
  | { status: 'succeeded'; result: unknown; requiresUserAction?: boolean }
  | { status: 'rejected'; error: unknown }
  | { status: 'cancelled' };

/**
 * idle -> submitting -> (checking) -> finished -> succeeded, rejected or cancelled
 *
 * `checking` follows a request that failed with no known outcome. `finished` has an outcome that
 * the screen has not shown yet. Every outcome is final, so the next attempt takes a new key.
 */
type ActionState<Input> =
  | { status: 'idle' }
  | { status: 'submitting' | 'checking'; attempt: Attempt<Input> }
  | { status: 'finished'; attempt: Attempt<Input>; outcome: ActionOutcome }
  | ActionOutcome;

type ActionEvent<Input> =
  | { type: 'submitted'; attempt: Attempt<Input> }
  | { type: 'outcomeReceived'; outcome: ActionOutcome }
  | { type: 'requestFailed' | 'outcomeShown' | 'errorCleared' };

export const IDLE = { status: 'idle' } as const;

/** Every transition of a money action. Any other event, such as a second tap, is ignored. */
export function reduceActionState<Input>(
  state: ActionState<Input>,
  event: ActionEvent<Input>
): ActionState<Input> {
  const hasAttempt = 'attempt' in state;
  if (event.type === 'submitted' && !hasAttempt) {
    return { status: 'submitting', attempt: event.attempt };
  }
  if (event.type === 'requestFailed' && state.status === 'submitting') {
    return { ...state, status: 'checking' };
  }
  if (event.type === 'outcomeReceived' && hasAttempt) {
    return { ...state, status: 'finished', outcome: event.outcome };
  }
  if (event.type === 'outcomeShown' && state.status === 'finished') {
    return state.outcome;
  }
  if (event.type === 'errorCleared' && !hasAttempt) {
    return IDLE;
  }
  return state;
}
