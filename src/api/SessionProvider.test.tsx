import { renderApp } from '../../dev/testing';
import { signOut } from '../../dev/testing/authentication';

async function renderWithFileCleaner() {
  const deleteAllFiles = jest.fn();
  const { api } = await renderApp({
    services: { fileCleaner: { deleteAllFiles, deletePickedFiles: jest.fn() } },
  });
  return { api, deleteAllFiles };
}

test('picked and exported files are deleted at launch', async () => {
  const { deleteAllFiles } = await renderWithFileCleaner();

  expect(deleteAllFiles).toHaveBeenCalledTimes(1);
});

test('picked and exported files are deleted at sign-out', async () => {
  const { deleteAllFiles } = await renderWithFileCleaner();
  deleteAllFiles.mockClear();

  await signOut();

  expect(deleteAllFiles).toHaveBeenCalledTimes(1);
});
