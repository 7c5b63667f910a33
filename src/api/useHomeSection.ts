import { useQuery } from '@tanstack/react-query';
import { HOME_SECTION, fetchHomeSection } from './homeSections';
import type { SectionName } from './homeSections';
import { queryKeys } from './queryKeys';
import { useApi } from './SessionProvider';

export function useHomeSection<Name extends SectionName>(name: Name) {
  const api = useApi();
  return useQuery({
    ...HOME_SECTION,
    queryKey: queryKeys[name],
    queryFn: ({ client }) => fetchHomeSection(api, client, name),
  });
}
