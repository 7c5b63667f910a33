import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { readAsDataUri } from '../../utils/files';
import { logError } from '../logger';
import type { ErrorReporter, FileExporter } from '../types';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function encodeBase64(content: Blob): Promise<string> {
  return (await readAsDataUri(content)).replace(/^data:.*?base64,/, '');
}

async function deleteExportedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

export function createFileExporter(errorReporter: ErrorReporter): FileExporter {
  // The receiving app reads a file after the share sheet closes, so it stays until the next launch.
  deleteExportedFiles().catch((error) =>
    logError(errorReporter, 'deleteExportedFiles', error)
  );
  return {
    async exportFile({ fileName, mimeType, content }) {
      const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
      await mkdir(EXPORT_DIRECTORY);
      await writeFile(filePath, await encodeBase64(content), 'base64');
      await Share.open({
        url: encodeURI(`file://${filePath}`),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
