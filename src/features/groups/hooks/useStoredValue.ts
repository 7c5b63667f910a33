import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useSession } from '../../../api';

/** A JSON value in the session's storage, which survives a restart and is erased at sign-out. */
export function useStoredValue<Value>(storageKey: string, defaultValue: Value) {
  const { storage } = useSession();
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
