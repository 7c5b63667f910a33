import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Notification } from '../types';

const MAX_DELIVERY_DELAY_MS = 5_000;

/** The `mutationKey` of a card change that shows a toast and also causes a notification. */
export const CARD_CHANGE_KEY = ['cardChange'];

/** Returns a function that says whether a notification reports a change just made on this phone. */
export function useIsOwnCardChange(): (notification: Notification) => boolean {
  const queryClient = useQueryClient();
  const lastChangeTimeMs = useRef(0);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          event.mutation.options.mutationKey === CARD_CHANGE_KEY
        ) {
          lastChangeTimeMs.current = Date.now();
        }
      }),
    [queryClient]
  );

  // The notification can arrive before the response.
  return ({ subjectType }) =>
    subjectType === 'card' &&
    (queryClient.isMutating({ mutationKey: CARD_CHANGE_KEY }) > 0 ||
      Date.now() - lastChangeTimeMs.current < MAX_DELIVERY_DELAY_MS);
}
