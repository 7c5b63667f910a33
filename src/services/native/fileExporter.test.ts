import { fileURLToPath } from 'node:url';
import {
  buildNativeError,
  hangForever,
  settlePromise,
} from '../../../dev/testing/native';
import {
  fileSystemModule,
  storedFiles,
} from '../../../dev/testing/native/modules/fileSystem';
import { shareModule } from '../../../dev/testing/native/modules/share';
import { createFileExporter } from './fileExporter';

const MINUTE_MS = 60_000;

function exportStatement() {
  const errorReporter = { sendReport: jest.fn(), flushReports: jest.fn() };
  return settlePromise(
    createFileExporter(errorReporter).exportFile({
      fileName: 'Japan trip #2.csv',
      mimeType: 'text/csv',
      content: new Blob(['Date,Amount']),
    })
  );
}

test('the shared URL names a file with the content', async () => {
  await exportStatement();

  const [{ url, urls = [url] }] = shareModule.open.mock.lastCall!;
  const path = fileURLToPath(urls[0]!);
  expect(atob(storedFiles.get(path)!)).toBe('Date,Amount');
});

test('a cancelled share sheet is not an error', async () => {
  shareModule.open.mockResolvedValue({ success: false, message: '' });

  await expect(exportStatement()).resolves.toBeUndefined();
});

test('a full disk rejects', async () => {
  fileSystemModule.writeFile.mockRejectedValue(buildNativeError('ENOSPC'));

  await expect(exportStatement()).rejects.toThrow('ENOSPC');
});

test('the file is deleted 10 minutes after the share sheet closes', async () => {
  await exportStatement();

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(storedFiles.size).toBe(0);
});

test('the file is deleted although the share sheet failed', async () => {
  shareModule.open.mockRejectedValue(buildNativeError('not_available'));
  await expect(exportStatement()).rejects.toThrow('not_available');

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(storedFiles.size).toBe(0);
});

test('the file stays while the share sheet is open', async () => {
  shareModule.open.mockImplementation(hangForever);
  await expect(exportStatement()).rejects.toThrow('pending');

  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(storedFiles.size).toBe(1);
});

test('a later export with the same name outlives the first', async () => {
  await exportStatement();
  await jest.advanceTimersByTimeAsync(9 * MINUTE_MS);
  await exportStatement();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(storedFiles.size).toBe(1);
});
