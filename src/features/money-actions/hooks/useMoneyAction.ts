import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer } from 'react';
import uuid from 'react-native-uuid';
import { CancelledError, isRejection, storeBalances } from '../../../api';
import type { Schemas } from '../../../api';
import { logError, useServices } from '../../../services';
import { useStepUp } from '../../device-auth';
import type { StepUpProof } from '../../device-auth';
import { IDLE, reduceActionState } from '../actionState';
import type { ActionOutcome, Attempt } from '../actionState';
import { refetchAfterAction } from '../refetchAfterAction';
import { useKeyCancellation } from './useKeyCancellation';
import { usePreventBack } from './usePreventBack';
import { useUnresolvedActionStore } from './useUnresolvedActions';

const MUTATION_KEY = ['moneyAction'];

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

/** Returns whether a screen is sending `idempotencyKey`, or is asking for its step-up proof. */
export function useIsSubmitting(idempotencyKey: string): boolean {
  const requestCount = useIsMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) =>
      (state.variables as Attempt<unknown>).idempotencyKey === idempotencyKey,
  });
  return requestCount > 0;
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
  const { errorReporter, hapticPlayer } = useServices();
  const sendWithStepUp = useStepUp();
  const { addAction, resolveAction } = useUnresolvedActionStore();
  const [state, dispatch] = useReducer(reduceActionState<Input>, IDLE);

  /** Rejects only if the outcome is unknown. */
  async function sendAttempt({
    idempotencyKey,
    input,
  }: Attempt<Input>): Promise<ActionOutcome> {
    try {
      await addAction({ idempotencyKey, description: describeAction(input) });
    } catch (error) {
      logError(errorReporter, 'storeAction', error);
      return { status: 'rejected', error };
    }
    try {
      const header = {
        'Idempotency-Key': idempotencyKey,
        'Prefer': 'include-balances',
      };
      const result = await sendWithStepUp((stepUpProof) =>
        sendRequest(input, { header, stepUpProof })
      );
      const home = (result as { home?: Schemas['Home'] } | undefined)?.home;
      if (home) {
        storeBalances(queryClient, home);
      }
      return { status: 'succeeded', result };
    } catch (error) {
      if (isRejection(error) || error instanceof CancelledError) {
        return { status: 'rejected', error };
      }
      throw error;
    }
  }

  const { mutate: startRequest } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: sendAttempt,
    onSuccess: (outcome) => dispatch({ type: 'outcomeReceived', outcome }),
    onError: () => dispatch({ type: 'requestFailed' }),
    onSettled(outcome) {
      // Home reports an action that has no response, or whose screen has closed.
      if (outcome === undefined || !navigation.isFocused()) {
        refetchAfterAction(queryClient);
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

  // `checking` cancels the key, so that a delayed request cannot change the outcome.
  const polledOutcome = useKeyCancellation(
    state.status === 'checking' ? state.attempt.idempotencyKey : undefined
  );
  useEffect(() => {
    if (polledOutcome !== null) {
      dispatch({ type: 'outcomeReceived', outcome: polledOutcome });
    }
  }, [polledOutcome]);

  // `finished` waits for focus, because `onSuccess` replaces the top screen with a receipt.
  const showOutcome = useEffectEvent((key: string, outcome: ActionOutcome) => {
    dispatch({ type: 'outcomeShown' });
    resolveAction(key);
    if (outcome.status === 'succeeded') {
      onSuccess(outcome.result as Result);
    } else if (outcome.status === 'rejected' && isRejection(outcome.error)) {
      hapticPlayer.playHaptic('decline');
    }
  });
  useEffect(() => {
    if (state.status === 'finished' && isFocused) {
      showOutcome(state.attempt.idempotencyKey, state.outcome);
    }
  }, [isFocused, state]);

  return {
    status: state.status,
    /** True from confirmation until the outcome shows. The form is read-only meanwhile. */
    isLocked: 'attempt' in state,
    /** The server's rejection. A timeout is never an error, because its outcome is unknown. */
    error: state.status === 'rejected' ? state.error : null,
    submit(input: Input) {
      const attempt = { idempotencyKey: uuid.v4(), input };
      dispatch({ type: 'submitted', attempt });
    },
    clearError: () => dispatch({ type: 'errorCleared' }),
  };
}
