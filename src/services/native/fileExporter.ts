import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { logError } from '../logger';
import type { ErrorReporter, FileExporter } from '../types';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

function encodeBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve(String(reader.result).replace(/^data:.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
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
