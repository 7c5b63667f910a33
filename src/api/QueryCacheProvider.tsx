import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useServices } from '../services';
import { isHomeSection } from './homeSections';
import { createPersistOptions, createQueryClient } from './queryCache';
import type { Session } from './session';

interface QueryCacheProviderProps extends PropsWithChildren {
  /** Where persisted queries are kept. Without it the cache stays in memory. */
  storage?: Session['storage'];
}

export function QueryCacheProvider({
  storage,
  children,
}: QueryCacheProviderProps) {
  const { errorReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(errorReporter));
  const [persistOptions] = useState(() =>
    createPersistOptions(errorReporter, storage)
  );

  useEffect(
    () => () => {
      // Deferred until the persister has unsubscribed, or it would store the cleared cache.
      Promise.resolve().then(() => queryClient.clear());
    },
    [queryClient]
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Home is fetched at every start, however recent its stored copy is.
      onSuccess={() =>
        queryClient.invalidateQueries({ predicate: isHomeSection })
      }
    >
      {children}
    </PersistQueryClientProvider>
  );
}
