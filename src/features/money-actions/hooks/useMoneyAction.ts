import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer } from 'react';
import uuid from 'react-native-uuid';
import { ApiError, CancelledError, queryKeys } from '../../../api';
import { useStepUp } from '../../device-auth';
import type { StepUpProof } from '../../device-auth';
import { IDLE, reduceActionState } from '../actionState';
import type { Attempt, FinalOutcome } from '../actionState';
import { isFinalOutcome, useActionOutcome } from './useActionOutcome';
import { usePreventBack } from './usePreventBack';
import { useUnresolvedActionStore } from './useUnresolvedActions';

interface RequestContext {
  header: { 'Idempotency-Key': string };
  stepUpProof?: StepUpProof;
}

interface MoneyActionOptions<Input, Result> {
  sendRequest: (input: Input, context: RequestContext) => Promise<Result>;
  /** Names the action on Home if its outcome arrives later, such as "Load of $100.00". */
  describeAction: (input: Input) => string;
  onSuccess: (result: Result) => void;
}

export type MoneyAction = ReturnType<typeof useMoneyAction<never, unknown>>;

/** Returns whether `error` proves that the server did not perform the action. */
export function isRejection(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.code !== 'action_in_progress'
  );
}

/** Returns whether a request that failed with `error` leaves no doubt about its action. */
function isFinalError(error: unknown, isRetry = false): boolean {
  // These precede the server's look-up of the key, so they say nothing about an earlier request.
  const isUnprocessed =
    error instanceof CancelledError ||
    (error instanceof ApiError && error.status === 429);
  return isUnprocessed ? !isRetry : isRejection(error);
}

/** Runs the side effects of a money action. Its states and transitions are in actionState.ts. */
export function useMoneyAction<Input, Result>({
  sendRequest,
  describeAction,
  onSuccess,
}: MoneyActionOptions<Input, Result>) {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const sendWithStepUp = useStepUp();
  const { addAction, resolveAction } = useUnresolvedActionStore();
  const [state, dispatch] = useReducer(reduceActionState<Input>, IDLE);

  /** Rejects only if the outcome is unknown. */
  async function sendAttempt(attempt: Attempt<Input>): Promise<FinalOutcome> {
    const { idempotencyKey, input, isRetry } = attempt;
    const header = { 'Idempotency-Key': idempotencyKey };
    let isStored = isRetry;
    try {
      if (!isStored) {
        await addAction({ idempotencyKey, description: describeAction(input) });
        isStored = true;
      }
      const result = await sendWithStepUp((stepUpProof) =>
        sendRequest(input, { header, stepUpProof })
      );
      return { status: 'succeeded', result };
    } catch (error) {
      if (isStored && !isFinalError(error, isRetry)) {
        throw error;
      }
      return { status: 'rejected', error };
    }
  }

  const { mutate: startRequest } = useMutation({
    mutationFn: sendAttempt,
    onSuccess: (outcome) => dispatch({ type: 'outcomeReceived', outcome }),
    onError(_, { idempotencyKey }) {
      // An outcome from before this request is out of date.
      const queryKey = queryKeys.actionOutcome(idempotencyKey);
      queryClient.removeQueries({ queryKey });
      dispatch({ type: 'requestFailed' });
    },
    onSettled(outcome) {
      // Home reports an action that has no response, or whose screen has closed.
      if (outcome === undefined || !navigation.isFocused()) {
        queryClient.invalidateQueries();
      }
    },
  });

  // `submitting` sends the request. Back would show a filled-in form and invite a second payment.
  usePreventBack(state.status === 'submitting');
  useEffect(() => {
    if (state.status === 'submitting') {
      startRequest(state.attempt);
    }
  }, [startRequest, state]);

  // `checking` polls the server for the outcome.
  const polledOutcome = useActionOutcome(
    state.status === 'checking' ? state.attempt.idempotencyKey : undefined
  );
  useEffect(() => {
    if (isFinalOutcome(polledOutcome)) {
      dispatch({ type: 'outcomeReceived', outcome: polledOutcome });
    }
  }, [polledOutcome]);

  // `finished` waits for focus, because `onSuccess` replaces the top screen with a receipt.
  const showOutcome = useEffectEvent((key: string, outcome: FinalOutcome) => {
    dispatch({ type: 'outcomeShown' });
    resolveAction(key);
    if (outcome.status === 'succeeded') {
      onSuccess(outcome.result as Result);
    }
  });
  useEffect(() => {
    if (state.status === 'finished' && isFocused) {
      showOutcome(state.attempt.idempotencyKey, state.outcome);
    }
  }, [isFocused, state]);

  return {
    status: (polledOutcome.status === 'notReceived' ? polledOutcome : state)
      .status,
    /** True from confirmation until the outcome shows. The form is read-only meanwhile. */
    isLocked: 'attempt' in state,
    /** The server's rejection. A timeout is never an error, because its outcome is unknown. */
    error: state.status === 'rejected' ? state.error : null,
    submit(input: Input) {
      const attempt = { idempotencyKey: uuid.v4(), input };
      dispatch({ type: 'submitted', attempt });
    },
    retry: () => dispatch({ type: 'retried' }),
    clearError: () => dispatch({ type: 'errorCleared' }),
  };
}
