import { screen } from '@testing-library/react-native';
import {
  buildStudentId,
  buildStudentIdStatus,
} from '../../../dev/in-memory-api/routes/students';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  dropRequest,
  openTab,
  pressButton,
  publishAccountChange,
  renderApp,
} from '../../../dev/testing';
import type { Schemas } from '../../api';

const QR_CODE_LABEL = 'Student ID QR code';

function defineStatusRoute(status: Partial<Schemas['StudentIdStatus']>) {
  return defineRoute('get', '/student-id', () => buildStudentIdStatus(status));
}

function renderWithStatus(status: Partial<Schemas['StudentIdStatus']>) {
  const api = createInMemoryApi();
  api.addRoutes(defineStatusRoute(status));
  return renderApp({ api });
}

async function openStudentId(): Promise<void> {
  await openTab('Offers');
  await pressButton('Student ID');
}

test('an ID opens offline although it was never opened since its approval', async () => {
  const { api, restartOffline } = await renderWithStatus({
    current: buildStudentId({ state: 'pending' }),
  });
  api.addRoutes(defineStatusRoute({ current: buildStudentId() }));
  await publishAccountChange(api, 'card_program');
  await restartOffline();

  await openStudentId();

  expect(screen.getByLabelText(QR_CODE_LABEL)).toBeVisible();
});

test('a cached ID expires offline and hides its QR code', async () => {
  const expiresAt = new Date(Date.now() + 60 * 60_000);
  const { api } = await renderWithStatus({
    current: buildStudentId({ expiresAt: expiresAt.toISOString() }),
  });
  api.setNetwork(dropRequest);
  await openStudentId();

  jest.setSystemTime(expiresAt);
  await advanceTime(250);

  expect(screen.getByText('Expired')).toBeVisible();
  expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
});

test('a valid ID keeps its QR code while a renewal is reviewed', async () => {
  await renderWithStatus({
    current: buildStudentId(),
    renewal: buildStudentId({ state: 'pending' }),
  });

  await openStudentId();

  expect(screen.getByText("We're reviewing your renewal")).toBeVisible();
  expect(screen.getByLabelText(QR_CODE_LABEL)).toBeVisible();
});

test('a new upload starts from the details of the expired ID', async () => {
  await renderWithStatus({ current: buildStudentId({ state: 'expired' }) });
  await openStudentId();

  await pressButton('Upload a new document');

  expect(screen.getByLabelText('ID number')).toHaveDisplayValue('S20418837');
});

test('a revoked ID gives the reason and offers a new application', async () => {
  await renderWithStatus({
    current: buildStudentId({
      state: 'revoked',
      qrCodeValue: null,
      rejectionReason: 'Your enrolment has ended.',
    }),
  });

  await openStudentId();

  expect(screen.getByText('Your enrolment has ended.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply again' })).toBeEnabled();
});
