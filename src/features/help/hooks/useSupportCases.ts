import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  buildMultipartBody,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import { useServices } from '../../../services';
import type { MessageContent, MessageTopic } from '../types';

export function useSupportCases() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.supportCases,
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/support-cases', { params: { query: { cursor } } })
      ),
    meta: PERSISTED,
  });
}

/** The messages of a case, newest first. Each page also has the case. */
export function useSupportMessages(caseId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.supportMessages(caseId),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/support-cases/{id}/messages', {
          params: { path: { id: caseId }, query: { cursor } },
        })
      ),
    meta: PERSISTED,
  });
}

function useSentMessageHandler() {
  const { fileCleaner } = useServices();
  const queryClient = useQueryClient();
  return ({ attachments }: MessageContent) => {
    fileCleaner.deletePickedFiles(attachments);
    return invalidateResources(queryClient, ['support']);
  };
}

export function useCreateCase(topic: MessageTopic) {
  const { fileTransferApi } = useSession();
  const handleSent = useSentMessageHandler();
  return useMutation({
    mutationFn: (content: MessageContent) =>
      unwrapResponse(
        fileTransferApi.POST(
          '/support-cases',
          buildMultipartBody({ topic, ...content })
        )
      ),
    onSuccess: (_, content) => handleSent(content),
  });
}

export function useSendMessage(caseId: string) {
  const { fileTransferApi } = useSession();
  const handleSent = useSentMessageHandler();
  return useMutation({
    mutationFn: (content: MessageContent) =>
      unwrapResponse(
        fileTransferApi.POST('/support-cases/{id}/messages', {
          params: { path: { id: caseId } },
          ...buildMultipartBody(content),
        })
      ),
    onSuccess: (_, content) => handleSent(content),
  });
}
