import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  buildMultipartBody,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import { useServices } from '../../../services';
import type { PickedFile } from '../../../services';
import type { DisputeReason } from '../types';

type DisputeFields = {
  reason: DisputeReason;
  amount?: string;
  note: string;
  attachments: PickedFile[];
};

export function useDispute(disputeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.dispute(disputeId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/disputes/{id}', { params: { path: { id: disputeId } } })
      ),
    meta: PERSISTED,
  });
}

export function useCaseDisputes(caseId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.caseDisputes(caseId),
    queryFn: () =>
      unwrapResponse(api.GET('/disputes', { params: { query: { caseId } } })),
    meta: PERSISTED,
  });
}

export function useCreateDispute(transactionId: string) {
  const { fileTransferApi } = useSession();
  const { fileCleaner } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields: DisputeFields) =>
      unwrapResponse(
        fileTransferApi.POST('/transactions/{id}/dispute', {
          params: { path: { id: transactionId } },
          ...buildMultipartBody(fields),
        })
      ),
    onSuccess: (_, { attachments }) =>
      fileCleaner.deletePickedFiles(attachments),
    // A rejection also means that the purchase has changed since it was read.
    onSettled(dispute) {
      invalidateResources(queryClient, ['ledger', 'support']);
      if (dispute) {
        queryClient.setQueryData(queryKeys.dispute(dispute.id), dispute);
      }
    },
  });
}
