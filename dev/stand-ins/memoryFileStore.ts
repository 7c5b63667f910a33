import type { FileStore, PickedFile } from '../../src/services';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, PickedFile>();
  return {
    async storeFile(key, file) {
      files.set(key, file);
    },
    findFile: async (key) => files.get(key) ?? null,
    async deleteFile(key) {
      files.delete(key);
    },
  };
}
