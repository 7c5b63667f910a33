import { screen } from '@testing-library/react-native';
import {
  HttpError,
  buildPage,
  createInMemoryApi,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import { JAPAN_TRIP } from '../../../dev/testing/trips';

function defineErrorRoute(path, code, message) {
  return defineRoute('get', path, () => {
    throw new HttpError(422, code, message);
  });
}

async function openStatements(errorRoute) {
  const exportFile = jest.fn();
  const { api } = await renderApp({
    services: { fileExporter: { exportFile } },
  });
  api.addRoutes(errorRoute);
  await openTab('Profile');
  await pressButton('Statements');
  return { exportFile };
}

test('a statement that is too long cannot be downloaded', async () => {
  await openStatements(
    defineErrorRoute(
      '/statements/file',
      'statement_too_long',
      'Choose CSV instead.'
    )
  );

  expect(screen.getByText('Choose CSV instead.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save or share' })).toBeDisabled();
});

describe('a rejected download', () => {
  const errorRoute = defineErrorRoute(
    '/statements/download',
    'throttled',
    'Try again later.'
  );

  test("shows the server's message", async () => {
    await openStatements(errorRoute);

    await pressButton('Save or share');

    expect(screen.getByText('Try again later.')).toBeVisible();
  });

  test('is not saved as a file', async () => {
    const { exportFile } = await openStatements(errorRoute);

    await pressButton('Save or share');

    expect(exportFile).not.toHaveBeenCalled();
  });
});

test('the screen says that months follow Sydney time', async () => {
  await renderApp();
  await openTab('Profile');

  await pressButton('Statements');

  expect(
    screen.getByText('Statement months follow Sydney time.')
  ).toBeVisible();
});

describe("a trip's statement", () => {
  const NEWER_TRIP = { ...JAPAN_TRIP, id: 'newer-trip', name: 'Newer trip' };

  async function openTripStatement(listedTrips) {
    const api = createInMemoryApi();
    api.addRoutes(
      defineRoute('get', '/trips/current', () => ({ trip: JAPAN_TRIP })),
      defineRoute('get', '/trips', () => buildPage(listedTrips))
    );
    await renderApp({ api });
    await pressButton(new RegExp(`^${JAPAN_TRIP.name}`));
    await pressButton(/^Trip statement/);
    return api;
  }

  function getRequestedTripId(api) {
    return api.listRequests('/statements/file').at(-1).query.get('tripId');
  }

  test('is of that trip although the loaded pages lack it', async () => {
    const api = await openTripStatement([NEWER_TRIP]);

    expect(getRequestedTripId(api)).toBe(JAPAN_TRIP.id);
  });
});
