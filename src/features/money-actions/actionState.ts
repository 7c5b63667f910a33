export interface Attempt<Input> {
  idempotencyKey: string;
  input: Input;
  isRetry?: boolean;
}

export type FinalOutcome =
  | { status: 'succeeded'; result: unknown }
  | { status: 'rejected'; error: unknown };

type ActionState<Input> =
  | { status: 'idle' }
  | { status: 'submitting' | 'checking'; attempt: Attempt<Input> }
  | { status: 'finished'; attempt: Attempt<Input>; outcome: FinalOutcome }
  | FinalOutcome;

type ActionEvent<Input> =
  | { type: 'submitted'; attempt: Attempt<Input> }
  | { type: 'outcomeReceived'; outcome: FinalOutcome }
  | { type: 'requestFailed' | 'retried' | 'outcomeShown' | 'errorCleared' };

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
  if (event.type === 'retried' && state.status === 'checking') {
    const attempt = { ...state.attempt, isRetry: true };
    return { status: 'submitting', attempt };
  }
  if (event.type === 'outcomeReceived' && hasAttempt) {
    return { ...state, status: 'finished', outcome: event.outcome };
  }
  if (event.type === 'outcomeShown' && state.status === 'finished') {
    return state.outcome;
  }
  return event.type === 'errorCleared' && !hasAttempt ? IDLE : state;
}
