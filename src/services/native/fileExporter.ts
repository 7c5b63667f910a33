import { mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import { readAsDataUri } from '../../utils/files';
import { logError } from '../logger';
import type { ErrorReporter, FileExporter } from '../types';
import { EXPORT_DIRECTORY, deletePath } from './fileCleaner';

// The receiving app can still be reading the file after the share sheet has closed.
const FILE_LIFETIME_MS = 10 * 60_000;

async function encodeBase64(content: Blob): Promise<string> {
  return (await readAsDataUri(content)).replace(/^data:.*?base64,/, '');
}

export function createFileExporter(errorReporter: ErrorReporter): FileExporter {
  function scheduleDeletion(directory: string): void {
    setTimeout(() => {
      deletePath(directory).catch((error) =>
        logError(errorReporter, 'deleteFiles', error)
      );
    }, FILE_LIFETIME_MS);
  }

  return {
    async exportFile({ fileName, mimeType, content }) {
      // A later export can have the same `fileName`.
      const directory = `${EXPORT_DIRECTORY}/${uuid.v4()}`;
      const filePath = `${directory}/${fileName}`;
      try {
        await mkdir(directory);
        await writeFile(filePath, await encodeBase64(content), 'base64');
        await Share.open({
          // `encodeURI` keeps "#" and "?", which would end the path.
          url: `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`,
          type: mimeType,
          failOnCancel: false,
        });
      } finally {
        scheduleDeletion(directory);
      }
    },
  };
}
