import { screen } from '@testing-library/react-native';
import {
  buildStudentId,
  buildStudentIdStatus,
} from '../../../dev/in-memory-api/routes/students';
import {
  HttpError,
  advanceTime,
  createInMemoryApi,
  defineRoute,
  dropResponse,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
  stallRequest,
  typeText,
} from '../../../dev/testing';
import type { AppServices, FilePicker } from '../../services';

const { maxFileBytes } = buildStudentIdStatus();

function buildFilePicker(openPicker: FilePicker['pickPhoto']): FilePicker {
  return {
    takePhoto: openPicker,
    pickPhoto: openPicker,
    pickDocument: openPicker,
  };
}

function buildPickerOfSize(byteCount: number): FilePicker {
  return buildFilePicker(async () => ({
    status: 'picked',
    file: {
      uri: 'file:///scan.jpg',
      name: 'scan.jpg',
      byteCount,
      formDataPart: new Blob(['scan']),
    },
  }));
}

async function openApplication(services: Partial<AppServices> = {}) {
  const app = await renderApp({
    services: { filePicker: buildPickerOfSize(maxFileBytes), ...services },
  });
  await openTab('Offers');
  await pressButton('Student ID');
  await pressButton('Apply for a student ID');
  return app;
}

async function fillApplication(): Promise<void> {
  await typeText('Institution', 'Southern Coast University');
  await typeText('ID number', 'S20418837');
  await pressButton(/^Valid until/);
  await pressButton('Set date');
  await pressButton('Your photo: Camera');
  await pressButton('Enrolment document: Files');
}

test('a photo from the camera is previewed', async () => {
  await openApplication();

  await pressButton('Your photo: Camera');

  expect(screen.getByLabelText('Preview of your photo')).toHaveProp('source', {
    uri: 'file:///scan.jpg',
  });
});

test('an application without a document is rejected', async () => {
  await openApplication();

  await pressButton('Send application');

  expect(screen.getByText('Add your enrolment document')).toBeVisible();
});

test('the camera stays closed when its permission is denied', async () => {
  await openApplication({
    permissionRequester: {
      requestPermission: async () => false,
      openSettings: async () => {},
    },
  });

  await pressButton('Your photo: Camera');

  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(screen.queryByText('scan.jpg')).toBeNull();
});

test('a file above maxFileBytes is not attached', async () => {
  await openApplication({ filePicker: buildPickerOfSize(maxFileBytes + 1) });

  await pressButton('Enrolment document: Files');

  expect(screen.getByText(/too large. Choose one up to 10 MB/)).toBeVisible();
  expect(screen.queryByText('scan.jpg')).toBeNull();
});

test('a picker that rejects shows an error beside its field', async () => {
  await openApplication({
    filePicker: buildFilePicker(() => Promise.reject(new Error('No camera.'))),
  });

  await pressButton('Your photo: Camera');

  expect(screen.getByText(/^We couldn't open that/)).toBeVisible();
});

test('an upload outlasts the timeout of ordinary requests', async () => {
  const { api } = await openApplication();
  await fillApplication();
  api.setNetwork(stallRequest);

  await pressButton('Send application');
  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: 'Send application' })).toBeBusy();
});

test('a retry after a lost response shows the pending application', async () => {
  const { api } = await openApplication();
  await fillApplication();
  const application = buildStudentId({ state: 'pending' });
  const submitApplication = jest.fn(() => application);
  api.addRoutes(
    defineRoute('post', '/student-id', submitApplication),
    defineRoute('get', '/student-id', () =>
      buildStudentIdStatus({ current: application })
    )
  );
  api.setNetwork(dropResponse, '/student-id');
  await pressButton('Send application');
  api.setNetwork();
  await advanceTime(5_000);

  await pressButton('Send application');

  expect(screen.getByText('Pending')).toBeVisible();
  expect(submitApplication).toHaveBeenCalledTimes(1);
});

test('an application that arrives while another is in review is reported as rejected', async () => {
  const { api } = await openApplication();
  await fillApplication();
  api.addRoutes(
    defineRoute('post', '/student-id', () => {
      throw new HttpError(409, 'student_id_pending', 'Already in review.');
    })
  );

  await pressButton('Send application');

  expect(screen.getByText('Already in review.')).toBeVisible();
});

describe('the picked files', () => {
  async function fillApplicationWithCleaner() {
    const fileCleaner = {
      deletePickedFiles: jest.fn(),
      deleteAllFiles: jest.fn(),
    };
    const { api } = await openApplication({ fileCleaner });
    api.addRoutes(defineRoute('post', '/student-id', () => buildStudentId()));
    await fillApplication();
    return { api, fileCleaner };
  }

  test('are deleted once the application is accepted', async () => {
    const { fileCleaner } = await fillApplicationWithCleaner();

    await pressButton('Send application');

    expect(fileCleaner.deletePickedFiles.mock.lastCall[0]).toHaveLength(2);
  });

  test('are kept for a retry after a lost response', async () => {
    const { api, fileCleaner } = await fillApplicationWithCleaner();
    api.setNetwork(dropResponse);

    await pressButton('Send application');

    expect(fileCleaner.deletePickedFiles).not.toHaveBeenCalled();
  });
});

describe('a pending application', () => {
  const application = buildStudentId({ state: 'pending' });

  function defineStatusRoute(current: typeof application) {
    return defineRoute('get', '/student-id', () =>
      buildStudentIdStatus({ current })
    );
  }

  async function openCorrection() {
    const api = createInMemoryApi();
    const correctApplication = jest.fn(() => application);
    api.addRoutes(
      defineStatusRoute(application),
      defineRoute('post', '/student-id/correction', correctApplication)
    );
    await renderApp({ api });
    await openTab('Offers');
    await pressButton('Student ID');
    await pressButton('Edit application');
    return { api, correctApplication };
  }

  test('is corrected without its files', async () => {
    const { correctApplication } = await openCorrection();
    await typeText('ID number', 'S99');

    await pressButton('Send changes');

    expect(correctApplication).toHaveBeenCalledTimes(1);
  });

  test('that is reviewed during the correction keeps the typed details', async () => {
    const { api } = await openCorrection();
    await typeText('ID number', 'S99');

    api.addRoutes(defineStatusRoute({ ...application, state: 'rejected' }));
    await publishAccountChange(api, 'card_program');

    expect(screen.getByText(/no longer in review/)).toBeVisible();
    expect(screen.getByLabelText('ID number')).toHaveDisplayValue('S99');
  });

  test('that is reviewed during the correction needs its files again', async () => {
    const { api } = await openCorrection();
    api.addRoutes(defineStatusRoute({ ...application, state: 'rejected' }));
    await publishAccountChange(api, 'card_program');

    await pressButton('Send application');

    expect(screen.getByText('Add your enrolment document')).toBeVisible();
  });
});
