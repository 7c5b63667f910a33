import { stubNativeModule } from '../stubs';

interface ItemOptions {
  service: string;
}

export const keychainModule = stubNativeModule('RNKeychainManager', () => {
  const itemsByService = new Map<string, object>();
  return {
    async setGenericPasswordForOptions(
      { service }: ItemOptions,
      username: string,
      password: string
    ) {
      itemsByService.set(service, { service, username, password });
      return { service };
    },
    getGenericPasswordForOptions: async ({ service }: ItemOptions) =>
      itemsByService.get(service) ?? false,
    async resetGenericPasswordForOptions({ service }: ItemOptions) {
      itemsByService.delete(service);
      return true;
    },
    getAllGenericPasswordServices: async () => [...itemsByService.keys()],
  };
});
