import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useLocalDate } from '../../../hooks';

/** Ends a cached student card with its ID, as the server does. */
function applyStudentExpiry(
  status: Schemas['CardProgramStatus'],
  today: string
): Schemas['CardProgramStatus'] {
  if (status.studentUntil === null || today <= status.studentUntil) {
    return status;
  }
  const program = status.isYouthEligible ? 'youth' : 'standard';
  return { ...status, program, studentUntil: null };
}

export function useCardProgram({ refetchOnMount = true } = {}) {
  const api = useApi();
  const today = useLocalDate();
  return useQuery({
    queryKey: queryKeys.cardProgram,
    queryFn: () => unwrapResponse(api.GET('/card-program')),
    select: (status) => applyStudentExpiry(status, today),
    refetchOnMount,
    meta: PERSISTED,
  });
}

export function useChooseYouthCard() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/card-program/youth')),
    onSuccess(status) {
      queryClient.setQueryData(queryKeys.cardProgram, status);
      invalidateResources(queryClient, ['card_program']);
    },
  });
}
