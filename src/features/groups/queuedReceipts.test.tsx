import { screen } from '@testing-library/react-native';
import { buildAnnotation } from '../../../dev/in-memory-api/routes/annotations';
import {
  HttpError,
  advanceTime,
  defineRoute,
  openTab,
  pressButton,
  throwServerError,
  typeText,
} from '../../../dev/testing';
import {
  PICKED_FILE_URI,
  createFileServices,
} from '../../../dev/testing/files';
import {
  addExpense,
  openGroup,
  renderAppWithGroup,
} from '../../../dev/testing/groups';

let app;
let handleUpload;
let fileKey;
let fileServices;

async function restartOnline() {
  app.api.setNetwork();
  await app.restartApp();
  await advanceTime(1_000);
}

function findStoredFile() {
  return app.services.fileStore.findFile(fileKey);
}

beforeEach(async () => {
  fileServices = createFileServices();
  app = await renderAppWithGroup({
    state: { expenses: [] },
    services: fileServices.services,
  });
  handleUpload = jest.fn(() => buildAnnotation());
  app.api.addRoutes(
    defineRoute('post', '/expenses/{id}/receipt-files', handleUpload)
  );
  const storeFile = jest.spyOn(app.services.fileStore, 'storeFile');
  await app.restartOffline();
  await openGroup();
  await pressButton('Add');
  await typeText('Amount', '24');
  await typeText("What's it for?", 'Taxi');
  await pressButton('Add a receipt');
  await pressButton('Photos');
  await pressButton('Save');
  fileKey = storeFile.mock.calls[0]![0];
});

test('an offline expense says that its receipt waits too', () => {
  expect(screen.getByText('Waiting to send, with its receipt')).toBeVisible();
});

test('the receipt is uploaded to its expense after a restart', async () => {
  await restartOnline();

  expect(handleUpload.mock.calls).toMatchObject([
    [{ pathParameter: app.api.state.expenses[0].id }],
  ]);
});

test('the picked file is deleted once the queue has its copy', () => {
  expect(fileServices.deletedUris).toEqual([PICKED_FILE_URI]);
});

test('the stored file is deleted after its upload', async () => {
  await restartOnline();

  expect(await findStoredFile()).toBeNull();
});

test('editing the queued expense keeps its receipt', async () => {
  await pressButton(/Taxi/);
  await typeText('Amount', '30');
  await pressButton('Save');

  await restartOnline();

  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('discarding the queued expense deletes the stored file', async () => {
  await pressButton(/Taxi/);
  await pressButton('Discard expense');
  await pressButton('Discard');

  expect(await findStoredFile()).toBeNull();
});

test('a failing upload does not delay a later expense', async () => {
  handleUpload.mockImplementation(throwServerError);
  await addExpense('Ramen');

  await restartOnline();

  expect(app.api.state.expenses).toHaveLength(2);
});

test('signing out warns of a receipt that is not uploaded', async () => {
  handleUpload.mockImplementation(throwServerError);
  await restartOnline();

  await openTab('Profile');
  await pressButton('Sign out');

  expect(screen.getByText(/^A receipt on this phone/)).toBeOnTheScreen();
});

test('Home reports a rejected receipt', async () => {
  handleUpload.mockImplementation(() => {
    throw new HttpError(400, 'validation_failed', "We couldn't open that.");
  });

  await restartOnline();

  expect(screen.getByText(/Taxi.* but its receipt wasn't/)).toBeVisible();
  expect(screen.getByText("We couldn't open that.")).toBeVisible();
});

test('Home reports a stored file that is missing', async () => {
  await app.services.fileStore.deleteFile(fileKey);

  await restartOnline();

  expect(
    screen.getByText(/^The file is no longer on this phone/)
  ).toBeVisible();
});
