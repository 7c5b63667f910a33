import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useSession } from '../../../api';
import { useServices } from '../../../services';

/** A JSON value that survives a restart. It is erased with the session, unless `outlivesSession`. */
export function useStoredValue<Value>(
  storageKey: string,
  defaultValue: Value,
  { outlivesSession = false } = {}
) {
  const { cacheStore } = useServices();
  const session = useSession();
  const storage = outlivesSession ? cacheStore : session.storage;
  const queryClient = useQueryClient();
  const queryKey = queryKeys.storedValue(storageKey);

  async function readValue(): Promise<Value> {
    const json = await storage.getItem(storageKey);
    return json === null ? defaultValue : JSON.parse(json);
  }

  const { data, isPending } = useQuery({
    queryKey,
    queryFn: readValue,
    staleTime: 'static',
  });
  const { mutateAsync: updateValue } = useMutation({
    // Each update rewrites the whole value, so updates run in sequence.
    scope: { id: storageKey },
    async mutationFn(getNewValue: (value: Value) => Value) {
      const newValue = getNewValue(await readValue());
      await storage.setItem(storageKey, JSON.stringify(newValue));
      queryClient.setQueryData(queryKey, newValue);
      return newValue;
    },
  });

  return { value: data ?? defaultValue, isLoading: isPending, updateValue };
}
