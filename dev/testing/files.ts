import type {
  FileCleaner,
  FilePickResult,
  FilePicker,
} from '../../src/services';

export const PICKED_FILE_URI = 'file:///cache/bill.jpg';

/** Every source returns one photo of `byteCount` bytes. */
function createFilePicker(byteCount = 5): FilePicker {
  const pickFile = async (): Promise<FilePickResult> => ({
    status: 'picked',
    file: {
      uri: PICKED_FILE_URI,
      name: 'bill.jpg',
      byteCount,
      formDataPart: new Blob(['photo']),
    },
  });
  return { takePhoto: pickFile, pickPhoto: pickFile, pickDocument: pickFile };
}

/** A picker, and a cleaner that records the URIs of the picked files that it deletes. */
export function createFileServices(byteCount?: number) {
  const deletedUris: string[] = [];
  const fileCleaner: FileCleaner = {
    deletePickedFiles: (files) =>
      deletedUris.push(...files.map(({ uri }) => uri)),
    deleteAllFiles: () => {},
  };
  return {
    deletedUris,
    services: { fileCleaner, filePicker: createFilePicker(byteCount) },
  };
}
