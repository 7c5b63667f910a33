import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { ApiError, CancelledError, queryKeys } from '../../../api';
import { useStepUp } from '../../step-up';
import type { StepUpProof } from '../../step-up';
import { isFinalOutcome, useActionOutcome } from './useActionOutcome';
import type { FinalOutcome } from './useActionOutcome';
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
  /** The server's refusal. A timeout is never an error, because its outcome is unknown. */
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
  isInFlight: boolean;
}

/** Returns whether `error` proves that the server did not perform the action. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.code !== 'action_in_progress'
  );
}

/** Runs a money action under one idempotency key, and finds out its outcome if no reply arrives. */
export function useMoneyAction<Variables, Result>({
  sendRequest,
  describeAction,
  onSuccess,
}: MoneyActionOptions<Variables, Result>): MoneyAction<Variables> {
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  const { addAction, resolveAction } = useUnresolvedActionStore();
  // A ref, because the second press of a double tap arrives before the next render.
  const attemptRef = useRef<Attempt<Variables> | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [unansweredKey, setUnansweredKey] = useState<string>();
  const [error, setError] = useState<unknown>(null);
  const lateOutcome = useActionOutcome(unansweredKey);

  function showOutcomeOnHome(): void {
    queryClient.invalidateQueries();
  }

  async function finishAttempt(outcome: FinalOutcome): Promise<void> {
    const attempt = attemptRef.current;
    if (attempt === null) {
      return showOutcomeOnHome();
    }
    // The outcome is shown even if storage fails; Home then repeats it.
    await resolveAction(attempt.idempotencyKey).catch(showOutcomeOnHome);
    if (outcome.status === 'succeeded') {
      onSuccess(outcome.result as Result);
    } else {
      setError(outcome.error);
    }
    attemptRef.current = null;
    setUnansweredKey(undefined);
    setIsSubmitting(false);
  }

  async function sendAttempt(
    attempt: Attempt<Variables>,
    isRetry: boolean
  ): Promise<void> {
    const header = { 'Idempotency-Key': attempt.idempotencyKey };
    let outcome: FinalOutcome;
    try {
      const result = await sendWithStepUp((stepUpProof) =>
        sendRequest(attempt.variables, { header, stepUpProof })
      );
      outcome = { status: 'succeeded', result };
    } catch (requestError) {
      // Cancelling a retry does not cancel the first request, which may still arrive.
      const isCancelled = requestError instanceof CancelledError && !isRetry;
      if (!isRefusal(requestError) && !isCancelled) {
        queryClient.removeQueries({
          queryKey: queryKeys.actionOutcome(attempt.idempotencyKey),
        });
        attempt.isInFlight = false;
        setUnansweredKey(attempt.idempotencyKey);
        setIsSubmitting(false);
        return showOutcomeOnHome();
      }
      outcome = { status: 'refused', error: requestError };
    }
    await finishAttempt(outcome);
  }

  function submit(variables: Variables): void {
    if (attemptRef.current !== null) {
      return;
    }
    const attempt = { idempotencyKey: uuid.v4(), variables, isInFlight: true };
    attemptRef.current = attempt;
    setError(null);
    setIsSubmitting(true);
    addAction({
      idempotencyKey: attempt.idempotencyKey,
      description: describeAction(variables),
    }).then(
      () => sendAttempt(attempt, false),
      (storageError: unknown) =>
        finishAttempt({ status: 'refused', error: storageError })
    );
  }

  function retry(): void {
    const attempt = attemptRef.current;
    if (attempt !== null && !attempt.isInFlight) {
      attempt.isInFlight = true;
      setUnansweredKey(undefined);
      setIsSubmitting(true);
      sendAttempt(attempt, true);
    }
  }

  const handleLateOutcome = useEffectEvent(finishAttempt);
  useEffect(() => {
    if (isFinalOutcome(lateOutcome)) {
      handleLateOutcome(lateOutcome);
    }
  }, [lateOutcome]);

  // Once the screen has closed, the action stays stored so that Home reports it.
  useEffect(
    () => () => {
      attemptRef.current = null;
    },
    []
  );

  function getStatus(): MoneyActionState['status'] {
    if (unansweredKey !== undefined) {
      return lateOutcome.status === 'notReceived' ? 'notReceived' : 'checking';
    }
    return isSubmitting ? 'submitting' : 'idle';
  }

  const status = getStatus();
  return {
    status,
    isLocked: status !== 'idle',
    error,
    submit,
    retry,
    clearError: () => setError(null),
  };
}
