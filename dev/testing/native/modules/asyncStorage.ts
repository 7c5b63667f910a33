import { stubNativeModule } from '../stubs';

// The library's default store calls the `legacy_` methods.
stubNativeModule('RNAsyncStorage', () => {
  const valuesByKey = new Map<string, string>();
  return {
    legacy_multiGet: async (keys: string[]) =>
      keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    legacy_multiSet: async (entries: [string, string][]) =>
      entries.forEach(([key, value]) => valuesByKey.set(key, value)),
    legacy_multiRemove: async (keys: string[]) =>
      keys.forEach((key) => valuesByKey.delete(key)),
    legacy_getAllKeys: async () => [...valuesByKey.keys()],
  };
});
