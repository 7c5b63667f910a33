import { buildNativeError } from '../../../dev/testing/native';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  fileSystemModule,
  storedFiles,
} from '../../../dev/testing/native/modules/fileSystem';
import { buildPickedFile } from './filePicker';
import { fileStore } from './fileStore';

const PICKED_FILE = buildPickedFile({
  uri: `file://${CACHE_DIRECTORY}/Taxi%20bill.pdf`,
});

beforeEach(() => {
  storedFiles.set(`${CACHE_DIRECTORY}/Taxi bill.pdf`, 'content');
});

test('a stored file outlasts the picked one', async () => {
  await fileStore.storeFile('key', PICKED_FILE);
  storedFiles.delete(`${CACHE_DIRECTORY}/Taxi bill.pdf`);

  expect(await fileStore.findFile('key')).toMatchObject({
    formDataPart: { uri: `file://${DOCUMENT_DIRECTORY}/stored-files/key` },
  });
});

test('a deleted file is not found', async () => {
  await fileStore.storeFile('key', PICKED_FILE);

  await fileStore.deleteFile('key');

  expect(await fileStore.findFile('key')).toBeNull();
});

test('deleting a missing file resolves', async () => {
  await expect(fileStore.deleteFile('key')).resolves.toBeUndefined();
});

test('a failed copy rejects', async () => {
  fileSystemModule.copyFile.mockRejectedValue(buildNativeError('ENOSPC'));

  await expect(fileStore.storeFile('key', PICKED_FILE)).rejects.toMatchObject({
    code: 'ENOSPC',
  });
});
