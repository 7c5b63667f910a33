import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import type {
  Annotation,
  AnnotationSubject,
  TransactionDetail,
} from '../types';
import { useDetailQueryOptions } from './useTransactionDetail';

type AnnotationChanges = Schemas['PatchedUpdateTransactionAnnotationRequest'];

/** A transaction's annotation is part of its detail, so it takes no request of its own. */
export function useAnnotation({ type, id }: AnnotationSubject) {
  const api = useApi();
  const transactionQuery = useQuery({
    ...useDetailQueryOptions(id),
    select: ({ annotation }) => annotation,
    enabled: type === 'transaction',
  });
  const expenseQuery = useQuery({
    queryKey: queryKeys.expenseAnnotation(id),
    queryFn: () =>
      unwrapResponse(
        api.GET('/expenses/{id}/annotation', { params: { path: { id } } })
      ),
    enabled: type === 'expense',
    meta: PERSISTED,
  });
  return type === 'transaction' ? transactionQuery : expenseQuery;
}

export function invalidateAnnotation(
  queryClient: QueryClient,
  { type }: AnnotationSubject
): Promise<void> {
  // An expense can share a purchase, whose annotation it then has.
  return invalidateResources(
    queryClient,
    type === 'transaction' ? ['ledger'] : ['groups', 'ledger']
  );
}

/** Shows the `annotation` that a write returned, and refetches what else it changes. */
export function cacheAnnotation(
  queryClient: QueryClient,
  subject: AnnotationSubject,
  annotation: Annotation
): void {
  if (subject.type === 'transaction') {
    queryClient.setQueryData<TransactionDetail>(
      queryKeys.transaction(subject.id),
      (detail) => detail && { ...detail, annotation }
    );
  } else {
    queryClient.setQueryData(
      queryKeys.expenseAnnotation(subject.id),
      annotation
    );
  }
  invalidateAnnotation(queryClient, subject);
}

export function useUpdateAnnotation(subject: AnnotationSubject) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: subject.id } };
  return useMutation({
    mutationFn: (body: AnnotationChanges) =>
      unwrapResponse(
        api.PATCH(`/${subject.type}s/{id}/annotation`, { params, body })
      ),
    onSuccess(annotation, { category }) {
      if (category !== undefined) {
        queryClient.setQueryData<TransactionDetail>(
          queryKeys.transaction(subject.id),
          (detail) => detail && { ...detail, category }
        );
      }
      cacheAnnotation(queryClient, subject, annotation);
    },
  });
}
