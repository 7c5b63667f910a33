import { Platform } from 'react-native';
import { buildNativeError, stubNativeModule } from '../stubs';

export const CACHE_DIRECTORY = '/app/cache';
export const DOCUMENT_DIRECTORY = '/app/documents';
export const TEMPORARY_DIRECTORY =
  Platform.OS === 'ios' ? '/app/tmp' : CACHE_DIRECTORY;

/** Each file's base64 content, by path. A directory exists while it contains a file. */
export const storedFiles = new Map<string, string>();

function listPathsUnder(root: string): string[] {
  return [...storedFiles.keys()].filter(
    (path) => path === root || path.startsWith(`${root}/`)
  );
}

export const fileSystemModule = stubNativeModule('ReactNativeFs', () => {
  storedFiles.clear();
  return {
    getConstants: () => ({
      CachesDirectoryPath: CACHE_DIRECTORY,
      DocumentDirectoryPath: DOCUMENT_DIRECTORY,
      TemporaryDirectoryPath: TEMPORARY_DIRECTORY,
    }),
    exists: async (path: string) => listPathsUnder(path).length > 0,
    async mkdir() {},
    async copyFile(sourcePath: string, targetPath: string) {
      const content = storedFiles.get(sourcePath);
      if (content === undefined) {
        throw buildNativeError('ENOENT');
      }
      storedFiles.set(targetPath, content);
    },
    async writeFile(path: string, content: string) {
      storedFiles.set(path, content);
    },
    async readDir(directory: string) {
      const names = listPathsUnder(directory).map(
        (path) => path.slice(directory.length).split('/')[1]
      );
      return [...new Set(names)].map((name) => ({
        name,
        path: `${directory}/${name}`,
      }));
    },
    async unlink(root: string) {
      const paths = listPathsUnder(root);
      if (paths.length === 0) {
        throw buildNativeError('ENOENT');
      }
      paths.forEach((path) => storedFiles.delete(path));
    },
  };
});
