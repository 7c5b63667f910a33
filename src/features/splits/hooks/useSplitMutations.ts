import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';
import type { Split } from '../types';

const SHARE_TOAST_KEYS = {
  'cancel': 'cancelShare.done',
  'decline': 'decline.done',
  'mark-paid': 'markPaid.done',
  'mark-repaid': 'markRepaid.done',
} as const;

interface SplitChange {
  split: Split;
  toastMessage: string;
}

function useSplitMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<SplitChange>,
  { showsErrorToast = true } = {}
) {
  const queryClient = useQueryClient();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn,
    onSuccess({ split, toastMessage }) {
      queryClient.setQueryData(queryKeys.split(split.id), split);
      showToast(toastMessage);
    },
    onError: showsErrorToast ? showErrorToast : undefined,
    // A rejection also refetches: it usually means that someone else changed the split first.
    onSettled() {
      invalidateResources(queryClient, ['splits']);
    },
  });
}

/** Without `shareId`, the mutation reminds everyone who can be reminded. */
export function useRemindParticipants(splitId: string) {
  const { t } = useTranslation('splits');
  const api = useApi();
  return useSplitMutation(async (body: { shareId?: string }) => {
    const { split } = await unwrapResponse(
      api.POST('/splits/{id}/remind', {
        params: { path: { id: splitId } },
        body,
      })
    );
    const isPartial =
      body.shareId === undefined &&
      split.shares.some((share) => share.canRemind);
    return {
      split,
      toastMessage: t(isPartial ? 'remind.partlyDone' : 'remind.done'),
    };
  });
}

export function useCancelSplit() {
  const { t } = useTranslation('splits');
  const api = useApi();
  return useSplitMutation(async (id: string) => ({
    split: await unwrapResponse(
      api.POST('/splits/{id}/cancel', { params: { path: { id } } })
    ),
    toastMessage: t('cancelSplit.done'),
  }));
}

export function useShareMutation(operation: keyof typeof SHARE_TOAST_KEYS) {
  const { t } = useTranslation('splits');
  const api = useApi();
  return useSplitMutation(async (id: string) => ({
    split: await unwrapResponse(
      api.POST(`/split-shares/{id}/${operation}`, { params: { path: { id } } })
    ),
    toastMessage: t(SHARE_TOAST_KEYS[operation]),
  }));
}

export function useAddParticipant(splitId: string, replacedShareId?: string) {
  const { t } = useTranslation('splits');
  const api = useApi();
  const path = replacedShareId
    ? '/split-shares/{id}/replace'
    : '/splits/{id}/shares';
  const params = { path: { id: replacedShareId ?? splitId } };
  return useSplitMutation(
    async (body: Schemas['AddParticipantRequest']) => ({
      split: await unwrapResponse(api.POST(path, { params, body })),
      toastMessage: t('add.done'),
    }),
    { showsErrorToast: false }
  );
}
