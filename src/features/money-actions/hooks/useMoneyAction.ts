import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { ApiError, CancelledError, queryKeys } from '../../../api';
import { useStepUp } from '../../device-auth';
import type { StepUpProof } from '../../device-auth';
import { isFinalOutcome, useActionOutcome } from './useActionOutcome';
import type { FinalOutcome } from './useActionOutcome';
import { usePreventBack } from './usePreventBack';
import { useUnresolvedActionStore } from './useUnresolvedActions';

interface RequestContext {
  header: { 'Idempotency-Key': string };
  stepUpProof?: StepUpProof;
}

interface MoneyActionOptions<Variables, Result> {
  sendRequest: (
    variables: Variables,
    context: RequestContext
  ) => Promise<Result>;
  /** Names the action on Home if its outcome arrives later, such as "Load of $100.00". */
  describeAction: (variables: Variables) => string;
  onSuccess: (result: Result) => void;
}

export interface MoneyActionState {
  status: 'idle' | 'submitting' | 'checking' | 'notReceived';
  /** True from confirmation until the outcome is known. The form stays unchanged meanwhile. */
  isLocked: boolean;
  /** The server's rejection. A timeout is never an error, because its outcome is unknown. */
  error: unknown;
  /** Sends the confirmed request again with the same key. */
  retry: () => void;
}

interface MoneyAction<Variables> extends MoneyActionState {
  submit: (variables: Variables) => void;
  clearError: () => void;
}

interface Attempt<Variables> {
  idempotencyKey: string;
  variables: Variables;
  isRetry: boolean;
}

/** Returns whether `error` proves that the server did not perform the action. */
export function isRejection(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.code !== 'action_in_progress'
  );
}

/** Returns whether a request that failed with `error` leaves no doubt about its action. */
function isFinalError(error: unknown, isRetry: boolean): boolean {
  // These precede the server's look-up of the key, so they say nothing about an earlier request.
  const isUnprocessed =
    error instanceof CancelledError ||
    (error instanceof ApiError && error.status === 429);
  return isUnprocessed ? !isRetry : isRejection(error);
}

/** Runs a money action under one idempotency key, and finds out its outcome if no response arrives. */
export function useMoneyAction<Variables, Result>({
  sendRequest,
  describeAction,
  onSuccess,
}: MoneyActionOptions<Variables, Result>): MoneyAction<Variables> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const sendWithStepUp = useStepUp();
  const { addAction, resolveAction } = useUnresolvedActionStore();
  // A ref, because the second press of a double tap arrives before the next render.
  const attemptRef = useRef<Attempt<Variables> | null>(null);
  const [error, setError] = useState<unknown>(null);

  /** Rejects only if the outcome is unknown. */
  async function sendAttempt({
    idempotencyKey,
    variables,
    isRetry,
  }: Attempt<Variables>): Promise<FinalOutcome> {
    const header = { 'Idempotency-Key': idempotencyKey };
    let isStored = isRetry;
    try {
      if (!isStored) {
        await addAction({
          idempotencyKey,
          description: describeAction(variables),
        });
        isStored = true;
      }
      const result = await sendWithStepUp((stepUpProof) =>
        sendRequest(variables, { header, stepUpProof })
      );
      return { status: 'succeeded', result };
    } catch (attemptError) {
      if (isStored && !isFinalError(attemptError, isRetry)) {
        throw attemptError;
      }
      return { status: 'rejected', error: attemptError };
    }
  }

  const request = useMutation({
    mutationFn: sendAttempt,
    onSettled(response, _, { idempotencyKey }) {
      // An outcome from before this request is out of date.
      queryClient.removeQueries({
        queryKey: queryKeys.actionOutcome(idempotencyKey),
      });
      // Home reports an action that has no response, or whose screen has closed.
      if (response === undefined || attemptRef.current === null) {
        queryClient.invalidateQueries();
      }
    },
  });
  const polledOutcome = useActionOutcome(
    request.isError ? request.variables.idempotencyKey : undefined
  );
  const outcome = request.data ?? polledOutcome;

  const finishAttempt = useEffectEvent((finalOutcome: FinalOutcome) => {
    const attempt = attemptRef.current;
    if (attempt === null) {
      return;
    }
    attemptRef.current = null;
    request.reset();
    resolveAction(attempt.idempotencyKey);
    if (finalOutcome.status === 'succeeded') {
      onSuccess(finalOutcome.result as Result);
    } else {
      setError(finalOutcome.error);
    }
  });

  // A receipt replaces the top screen, so it waits while a link or an approval covers this one.
  useEffect(() => {
    if (isFocused && isFinalOutcome(outcome)) {
      finishAttempt(outcome);
    }
  }, [isFocused, outcome]);

  useEffect(
    () => () => {
      if (attemptRef.current !== null) {
        attemptRef.current = null;
        queryClient.invalidateQueries({
          queryKey: queryKeys.unresolvedActions,
        });
      }
    },
    [queryClient]
  );

  // Back would return to a filled-in form, and invite a second payment.
  usePreventBack(request.isPending);

  function startAttempt(attempt: Attempt<Variables>): void {
    attemptRef.current = attempt;
    setError(null);
    request.mutate(attempt);
  }

  function getStatus(): MoneyActionState['status'] {
    if (request.isError) {
      return outcome.status === 'notReceived' ? 'notReceived' : 'checking';
    }
    return request.isIdle ? 'idle' : 'submitting';
  }

  return {
    status: getStatus(),
    isLocked: !request.isIdle,
    error,
    submit(variables) {
      if (attemptRef.current === null) {
        startAttempt({ idempotencyKey: uuid.v4(), variables, isRetry: false });
      }
    },
    retry() {
      if (request.isError && attemptRef.current === request.variables) {
        startAttempt({ ...request.variables, isRetry: true });
      }
    },
    clearError: () => setError(null),
  };
}
