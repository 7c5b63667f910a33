import type { FilePickResult, FilePicker } from '../../src/services';

/** Every source returns one photo of `byteCount` bytes. */
export function createFilePicker(byteCount = 5): FilePicker {
  const pickFile = async (): Promise<FilePickResult> => ({
    status: 'picked',
    file: {
      uri: 'file:///cache/bill.jpg',
      name: 'bill.jpg',
      byteCount,
      formDataPart: new Blob(['photo']),
    },
  });
  return { takePhoto: pickFile, pickPhoto: pickFile, pickDocument: pickFile };
}
