import type { FileStore, PickedFile } from '../../src/services';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, PickedFile>();
  return {
    storeFile: async (key, file) => void files.set(key, file),
    findFile: async (key) => files.get(key) ?? null,
    deleteFile: async (key) => void files.delete(key),
  };
}
