import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api';
import type { KeyValueStore } from '../services';

/** A JSON value in `storage`, which survives a restart. */
export function useStoredValue<Value>(
  storage: Pick<KeyValueStore, 'getItem' | 'setItem'>,
  storageKey: string,
  defaultValue: Value
) {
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
