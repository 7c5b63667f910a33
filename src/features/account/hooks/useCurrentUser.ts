import { useQuery } from '@tanstack/react-query';
import {
  HOME_SECTION,
  fetchHomeSection,
  queryKeys,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { createRequiredContext } from '../../../utils/createRequiredContext';

/** Every signed-in screen renders below this context, so it has a user with no loading state. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<Schemas['User']>('CurrentUserContext');

export function useCurrentUserQuery(pollIntervalMs?: number) {
  const api = useApi();
  return useQuery({
    ...HOME_SECTION,
    queryKey: queryKeys.currentUser,
    queryFn: ({ client }) => fetchHomeSection(api, client, 'currentUser'),
    refetchInterval: pollIntervalMs,
  });
}
