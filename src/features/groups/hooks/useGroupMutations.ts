import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateResources, unwrapResponse, useApi } from '../../../api';
import type { ApiClient, Resource, Schemas } from '../../../api';
import type { Expense } from '../types';

/** A write that stays pending until the open screens show its result. */
function useGroupMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
  resource: Resource = 'groups'
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => invalidateResources(queryClient, [resource]),
    onError() {
      // Most rejections mean that another member has changed the group.
      invalidateResources(queryClient, [resource]);
    },
  });
}

export function useCreateGroup() {
  return useGroupMutation((api, body: Schemas['CreateGroupRequest']) =>
    unwrapResponse(api.POST('/groups', { body }))
  );
}

export function useRenameGroup(id: string) {
  return useGroupMutation((api, name: string) =>
    unwrapResponse(
      api.PUT('/groups/{id}', { params: { path: { id } }, body: { name } })
    )
  );
}

export function useAssignGroupTrip() {
  return useGroupMutation(
    (api, { groupId, tripId }: { groupId: string; tripId: string | null }) =>
      unwrapResponse(
        api.PUT('/groups/{id}/trip', {
          params: { path: { id: groupId } },
          body: { tripId },
        })
      ),
    'trips'
  );
}

export function useAcceptInvitation(id: string) {
  return useGroupMutation((api) =>
    unwrapResponse(
      api.POST('/groups/{id}/accept', { params: { path: { id } } })
    )
  );
}

export function useDeclineInvitation(id: string) {
  return useGroupMutation((api) =>
    unwrapResponse(
      api.POST('/groups/{id}/decline', { params: { path: { id } } })
    )
  );
}

export function useAddMember(id: string) {
  return useGroupMutation((api, body: Schemas['MemberInputRequest']) =>
    unwrapResponse(
      api.POST('/groups/{id}/members', { params: { path: { id } }, body })
    )
  );
}

export function useUpdateMember(id: string) {
  return useGroupMutation((api, body: Schemas['PatchedUpdateMemberRequest']) =>
    unwrapResponse(
      api.PATCH('/group-members/{id}', { params: { path: { id } }, body })
    )
  );
}

export function useRemoveMember(id: string) {
  return useGroupMutation((api) =>
    unwrapResponse(
      api.DELETE('/group-members/{id}', { params: { path: { id } } })
    )
  );
}

export function useRemindMember(id: string) {
  return useGroupMutation((api) =>
    unwrapResponse(
      api.POST('/group-members/{id}/remind', { params: { path: { id } } })
    )
  );
}

export function useCreateGuestLink(id: string) {
  return useGroupMutation((api) =>
    unwrapResponse(
      api.POST('/group-members/{id}/link', { params: { path: { id } } })
    )
  );
}

export function useRevokeGuestLink(id: string) {
  return useGroupMutation((api) =>
    unwrapResponse(
      api.DELETE('/group-members/{id}/link', { params: { path: { id } } })
    )
  );
}

export function useUpdateExpense(id: string) {
  return useGroupMutation((api, body: Schemas['PatchedUpdateExpenseRequest']) =>
    unwrapResponse(
      api.PATCH('/expenses/{id}', { params: { path: { id } }, body })
    )
  );
}

export function useDeleteExpense() {
  return useGroupMutation((api, { id, version }: Expense) =>
    unwrapResponse(
      api.DELETE('/expenses/{id}', {
        params: { path: { id }, query: { version } },
      })
    )
  );
}

export function useRecordPayment(id: string) {
  return useGroupMutation((api, body: Schemas['RecordGroupPaymentRequest']) =>
    unwrapResponse(
      api.POST('/groups/{id}/payments', { params: { path: { id } }, body })
    )
  );
}

export function useRejectPayment() {
  return useGroupMutation((api, id: string) =>
    unwrapResponse(
      api.POST('/group-payments/{id}/reject', { params: { path: { id } } })
    )
  );
}
