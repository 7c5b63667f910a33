import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';
import { useStepUp } from '../../device-auth';
import { getDeviceName } from '../tokenLabels';

export type CardToken = Schemas['CardToken'];

/** The devices whose wallets have the card, newest first. */
export function useCardTokens(cardId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardTokens(cardId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/cards/{id}/tokens', { params: { path: { id: cardId } } })
      ),
    meta: PERSISTED,
  });
}

/** Returns whether `wallet` has an active token that it lacked when the caller mounted. */
export function useHasNewToken(
  cardId: string,
  wallet: CardToken['wallet']
): boolean {
  const { data: tokens, isFetching } = useCardTokens(cardId);
  const [initialIds, setInitialIds] = useState<string[]>();
  // A cached list that is being refetched can lack an older token.
  if (initialIds === undefined && tokens && !isFetching) {
    setInitialIds(tokens.map(({ id }) => id));
  }
  if (initialIds === undefined || tokens === undefined) {
    return false;
  }
  return tokens.some(
    (token) =>
      token.wallet === wallet &&
      token.status === 'active' &&
      !initialIds.includes(token.id)
  );
}

/** Changes a token, and reports the outcome in a toast. Like a freeze, it is not optimistic. */
export function useChangeToken(token: CardToken) {
  const { t } = useTranslation('phoneWallets', { keyPrefix: 'devices' });
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  const { showToast, showErrorToast } = useToast();
  const params = { path: { id: token.id } };
  const requests = {
    suspended: () =>
      unwrapResponse(api.POST('/card-tokens/{id}/suspend', { params })),
    resumed: () =>
      sendWithStepUp(
        (stepUpProof) =>
          unwrapResponse(
            api.POST('/card-tokens/{id}/resume', {
              params,
              body: { stepUpProof },
            })
          ),
        t('resumeTitle', { name: getDeviceName(token) })
      ),
    removed: () => unwrapResponse(api.DELETE('/card-tokens/{id}', { params })),
  };

  return useMutation({
    async mutationFn(outcome: keyof typeof requests) {
      await requests[outcome]();
    },
    onSuccess: (_, outcome) => showToast(t(outcome)),
    onError: showErrorToast,
    // Also after an error, because a write with no response can have succeeded.
    onSettled: () => invalidateResources(queryClient, ['cards']),
  });
}
