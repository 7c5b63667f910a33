import { Platform } from 'react-native';
import { buildNativeError, hangForever } from '../../../dev/testing/native';
import {
  CACHE_DIRECTORY,
  TEMPORARY_DIRECTORY,
  fileSystemModule,
  storedFiles,
} from '../../../dev/testing/native/modules/fileSystem';
import type { PickedFile } from '../types';
import { createFileCleaner } from './fileCleaner';

const UUID = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b';
const PHOTO_PATH =
  Platform.OS === 'ios'
    ? `${TEMPORARY_DIRECTORY}/${UUID.toUpperCase()}.jpg`
    : `${CACHE_DIRECTORY}/rn_image_picker_lib_temp_${UUID}.jpg`;
const DOCUMENT_PATH = `${CACHE_DIRECTORY}/${UUID}/Enrolment #2.pdf`;
const STATEMENT_PATH = `${CACHE_DIRECTORY}/exports/statement.pdf`;
const UNRELATED_PATH = `${CACHE_DIRECTORY}/WebView/index`;

const sendReport = jest.fn();
const fileCleaner = createFileCleaner({ sendReport, flushReports: jest.fn() });

async function listRemainingPaths() {
  await jest.advanceTimersByTimeAsync(0);
  return [...storedFiles.keys()];
}

beforeEach(() => {
  sendReport.mockClear();
  [PHOTO_PATH, DOCUMENT_PATH, STATEMENT_PATH, UNRELATED_PATH].forEach((path) =>
    storedFiles.set(path, '')
  );
});

test('deleting all files leaves only those of other libraries', async () => {
  fileCleaner.deleteAllFiles();

  expect(await listRemainingPaths()).toEqual([UNRELATED_PATH]);
});

test('a picked file is deleted by its percent-encoded URI', async () => {
  const uri = `file://${CACHE_DIRECTORY}/${UUID}/Enrolment%20%232.pdf`;

  fileCleaner.deletePickedFiles([{ uri } as PickedFile]);

  expect(await listRemainingPaths()).toEqual([
    PHOTO_PATH,
    STATEMENT_PATH,
    UNRELATED_PATH,
  ]);
});

test('a file that the system has already removed is not an error', async () => {
  fileCleaner.deletePickedFiles([{ uri: 'file:///missing.jpg' } as PickedFile]);
  await listRemainingPaths();

  expect(sendReport).not.toHaveBeenCalled();
});

test('a deletion that hangs does not stop the others', async () => {
  fileSystemModule.unlink.mockImplementationOnce(hangForever);

  fileCleaner.deleteAllFiles();

  expect(await listRemainingPaths()).toHaveLength(2);
});

test('a failed deletion is reported', async () => {
  fileSystemModule.unlink.mockRejectedValueOnce(buildNativeError('EACCES'));

  fileCleaner.deleteAllFiles();
  await listRemainingPaths();

  expect(sendReport).toHaveBeenCalledWith(
    expect.objectContaining({ operation: 'deleteFiles', errorCode: 'EACCES' })
  );
});
