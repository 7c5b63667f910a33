import {
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../types';
import { deletePath } from './fileCleaner';
import { buildPickedFile } from './filePicker';

// The system can empty the caches directory at any time.
const STORE_DIRECTORY = `${DocumentDirectoryPath}/stored-files`;

function getFilePath(key: string): string {
  return `${STORE_DIRECTORY}/${key}`;
}

export const fileStore: FileStore = {
  async storeFile(key, { uri }) {
    await mkdir(STORE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    // The library strips "file://" from a path, and does not decode the rest.
    await copyFile(decodeURIComponent(uri), getFilePath(key));
  },

  async findFile(key) {
    const filePath = getFilePath(key);
    return (await exists(filePath))
      ? buildPickedFile({ uri: encodeURI(`file://${filePath}`) })
      : null;
  },

  deleteFile: (key) => deletePath(getFilePath(key)),
};
