import { useNavigation } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useAppState } from '../../../hooks';
import type { StackRoutes } from '../../../navigation/routes';
import { useOpenApprovals } from './usePaymentApproval';

function getShownApprovalId(state?: NavigationState): string | undefined {
  // A tapped notification can open one approval above another.
  const route = state?.routes
    .filter(({ name }) => name === 'PaymentApproval')
    .at(-1);
  return (route?.params as StackRoutes['PaymentApproval'] | undefined)
    ?.approvalId;
}

/**
 * `useNavigationState` can return a new value in a render that React discards, after which an
 * effect that depends on the value does not run.
 */
function useShownApprovalId(): string | undefined {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation]
  );
  return useSyncExternalStore(subscribe, () =>
    getShownApprovalId(navigation.getState())
  );
}

/**
 * Opens each pending approval once, and again whenever the app returns from the background.
 * Call it in a screen of the root stack that stays mounted.
 */
export function usePresentOpenApprovals(): void {
  const navigation = useNavigation();
  const shownApprovalId = useShownApprovalId();
  const appState = useAppState();
  const {
    data: approvals,
    dataUpdatedAt,
    isSuccess,
    isFetching,
  } = useOpenApprovals();
  // A payment or a step-up in progress is not interrupted.
  const isIdle = useIsMutating() === 0 && !isFetching;
  const presentedIds = useRef(new Set<string>());
  const queuedIds = useRef(new Set<string>());

  useEffect(() => {
    if (appState === 'background') {
      presentedIds.current.clear();
      queuedIds.current.clear();
    }
  }, [appState]);

  // `dataUpdatedAt` reruns this after a refetch that returns the same approvals.
  useEffect(() => {
    if (shownApprovalId === undefined) {
      queuedIds.current.clear();
    } else {
      presentedIds.current.add(shownApprovalId);
    }
    if (!isSuccess || !isIdle) {
      return;
    }
    const openIds = approvals.map(({ id }) => id);
    // An undecided approval is never replaced. Those queued behind it wait until its result is closed.
    if (shownApprovalId !== undefined && openIds.includes(shownApprovalId)) {
      queuedIds.current = new Set(openIds);
      return;
    }
    const approvalId = openIds.find(
      (id) => !presentedIds.current.has(id) && !queuedIds.current.has(id)
    );
    if (approvalId !== undefined) {
      navigation.navigate('PaymentApproval', { approvalId });
    }
  }, [
    approvals,
    dataUpdatedAt,
    isIdle,
    isSuccess,
    navigation,
    shownApprovalId,
  ]);
}
