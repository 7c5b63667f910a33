import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  exists,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { logError } from '../logger';
import type { ErrorReporter, FileCleaner } from '../types';

export const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

// The image picker names a file, and the document picker a directory, after a UUID.
const PICKED_ENTRY_PATTERN =
  /^(rn_image_picker_lib_temp_)?[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$/i;

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function createFileCleaner(errorReporter: ErrorReporter): FileCleaner {
  function reportError(error: unknown): void {
    logError(errorReporter, 'deleteFiles', error);
  }

  async function deletePickedEntries(directory: string): Promise<void> {
    for (const { name, path } of await readDir(directory)) {
      if (PICKED_ENTRY_PATTERN.test(name)) {
        unlink(path).catch(reportError);
      }
    }
  }

  return {
    deletePickedFiles(files) {
      for (const { uri } of files) {
        deletePath(decodeURIComponent(uri)).catch(reportError);
      }
    },

    deleteAllFiles() {
      deletePath(EXPORT_DIRECTORY).catch(reportError);
      // On Android the two are the same directory.
      const directories = new Set([
        CachesDirectoryPath,
        TemporaryDirectoryPath,
      ]);
      for (const directory of directories) {
        deletePickedEntries(directory).catch(reportError);
      }
    },
  };
}
