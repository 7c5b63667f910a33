import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import {
  buildCardProgramStatus,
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
import { getTimeZoneName } from '../../utils/dates';

const QR_CODE_LABEL = 'Student ID QR code';
const LAST_DAY = '2027-01-10';
const LOCAL_MIDNIGHT = new Date('2027-01-11T00:00');
const EASTERN_MIDNIGHT = addHours(LOCAL_MIDNIGHT, -19);
const WESTERN_MIDNIGHT = addHours(LOCAL_MIDNIGHT, 2);

function buildEndingId(expiresAt: Date) {
  return buildStudentId({
    validUntil: LAST_DAY,
    expiresAt: expiresAt.toISOString(),
  });
}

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

beforeEach(() => jest.setSystemTime(addHours(LOCAL_MIDNIGHT, -20)));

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

describe('offline at the end of its last day', () => {
  async function renderOfflineStudent(expiresAt: Date): Promise<void> {
    const api = createInMemoryApi();
    api.addRoutes(
      defineStatusRoute({ current: buildEndingId(expiresAt) }),
      defineRoute('get', '/card-program', () =>
        buildCardProgramStatus({
          program: 'student',
          studentUntil: LAST_DAY,
          isYouthEligible: false,
        })
      )
    );
    await renderApp({ api });
    await openTab('Offers');
    api.setNetwork(dropRequest);
  }

  async function moveClock(instant: Date): Promise<void> {
    jest.setSystemTime(instant);
    await advanceTime(250);
  }

  test('an ID keeps its QR code after midnight further east', async () => {
    await renderOfflineStudent(EASTERN_MIDNIGHT);
    await pressButton('Student ID');

    await moveClock(addHours(LOCAL_MIDNIGHT, -1));

    expect(screen.getByLabelText(QR_CODE_LABEL)).toBeVisible();
  });

  test("an ID hides its QR code at the phone's midnight", async () => {
    await renderOfflineStudent(WESTERN_MIDNIGHT);
    await pressButton('Student ID');

    await moveClock(LOCAL_MIDNIGHT);

    expect(screen.getByText('Expired')).toBeVisible();
    expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
  });

  test('the offers end with the ID', async () => {
    await renderOfflineStudent(WESTERN_MIDNIGHT);

    await moveClock(LOCAL_MIDNIGHT);

    expect(screen.getByText('Travel for less')).toBeVisible();
  });
});

describe("the phone's time zone", () => {
  function createApiWithReportSpy(current: Schemas['StudentId']) {
    const api = createInMemoryApi();
    const reportTimeZone = jest.fn();
    api.addRoutes(
      defineStatusRoute({ current }),
      defineRoute('put', '/student-id/time-zone', ({ body }) => {
        reportTimeZone(body);
      })
    );
    return { api, reportTimeZone };
  }

  test.each(['approved', 'expired'] as const)(
    'is reported once if an %s ID ends at another midnight',
    async (state) => {
      const { api, reportTimeZone } = createApiWithReportSpy({
        ...buildEndingId(EASTERN_MIDNIGHT),
        state,
      });

      await renderApp({ api });

      expect(reportTimeZone.mock.calls).toEqual([
        [{ timeZone: getTimeZoneName() }],
      ]);
    }
  );

  test("is not reported if the ID ends at the phone's midnight", async () => {
    const { api, reportTimeZone } = createApiWithReportSpy(
      buildEndingId(LOCAL_MIDNIGHT)
    );

    await renderApp({ api });

    expect(reportTimeZone).not.toHaveBeenCalled();
  });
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
