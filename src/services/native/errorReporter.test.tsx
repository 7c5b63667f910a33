import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createInMemoryApi,
  defineRoute,
  dropRequest,
  dropResponse,
  renderApp,
  stallRequest,
  throwServerError,
} from '../../../dev/testing';
import { submitCredentials } from '../../../dev/testing/authentication';
import { createErrorReporter } from './errorReporter';

const PATH = '/error-reports';
const HOUR_MS = 60 * 60 * 1000;
const REPORT = { operation: 'render', stack: 'formatMoney@1:845120' };

function createTestReporter() {
  const api = createInMemoryApi();
  const reporter = createErrorReporter(api.connection);
  async function sendReport(fields) {
    reporter.sendReport({ ...REPORT, ...fields });
    await reporter.flushReports();
  }
  async function sendDistinctReports(reportCount) {
    for (let column = 0; column < reportCount; column += 1) {
      await sendReport({ stack: `render@1:${column}` });
    }
  }
  return { api, sendReport, sendDistinctReports };
}

test('a report is posted with the platform and app version', async () => {
  const { api, sendReport } = createTestReporter();

  await sendReport();

  expect(api.requests.map(({ path, body }) => [path, body])).toEqual([
    [PATH, { ...REPORT, platform: Platform.OS, appVersion: '1.2.3' }],
  ]);
});

test('a repeated report is posted once', async () => {
  const { api, sendReport } = createTestReporter();

  await sendReport();
  await sendReport();

  expect(api.requests).toHaveLength(1);
});

test('at most 10 reports are posted in an hour', async () => {
  const { api, sendDistinctReports } = createTestReporter();

  await sendDistinctReports(11);

  expect(api.requests).toHaveLength(10);
});

test('reports are posted again after an hour', async () => {
  const { api, sendReport, sendDistinctReports } = createTestReporter();
  await sendDistinctReports(10);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  await sendReport();

  expect(api.requests).toHaveLength(11);
});

test('a report whose response is lost is not retried', async () => {
  const { api, sendReport } = createTestReporter();
  api.setNetwork(dropResponse);

  await sendReport();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.requests).toHaveLength(1);
});

test('an error response is ignored', async () => {
  const { api, sendReport } = createTestReporter();
  api.addRoutes(defineRoute('post', PATH, throwServerError));

  await expect(sendReport()).resolves.toBeUndefined();
});

test.each([
  ['fails', dropRequest],
  ['hangs', stallRequest],
])(
  'a form stays usable and online when its report %s',
  async (_, handleRequest) => {
    const api = createInMemoryApi();
    const handleReport = jest.fn(handleRequest);
    api.setNetwork(handleReport, PATH);
    const services = {
      deviceInfoReader: { getIdentity: () => Promise.reject(new Error()) },
      errorReporter: createErrorReporter(api.connection),
    };
    await renderApp({ api, services, isSignedIn: false });

    await submitCredentials('mia@example.com');

    expect(handleReport).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
    // The app probes `/support` whenever it finds the server unreachable.
    expect(api.requests.map(({ path }) => path)).not.toContain('/support');
  }
);
