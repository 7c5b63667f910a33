import { createMemoryStore } from '../../dev/stand-ins/memoryStore';
import { createScriptedPush } from '../../dev/stand-ins/scriptedPushService';
import {
  pressButton,
  renderApp,
  typeText,
  waitForCacheWrite,
} from '../../dev/testing';
import { submitCredentials } from '../../dev/testing/authentication';
import { ApiError, CancelledError, NetworkError } from '../api/errors';
import { logError } from './logger';

const BUNDLE_PATH =
  '/var/containers/Bundle/Application/5F2C/Curlew.app/main.jsbundle';
const FRAME = `    at formatMoney (address at ${BUNDLE_PATH}:1:845120)`;

const errorReporter = { sendReport: jest.fn() };

beforeEach(() => errorReporter.sendReport.mockClear());

function listReports() {
  return errorReporter.sendReport.mock.calls.flat();
}

function createHermesError(message, frames = [FRAME]) {
  const stack = [`TypeError: ${message}`, ...frames].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

function captureReport(error) {
  logError(errorReporter, 'render', error);
  return listReports()[0];
}

function rejectNativeCall() {
  return Promise.reject({ code: 'E_NATIVE' });
}

test('a report has the name and frames, but not the message or file path', () => {
  const error = createHermesError('Cannot pay mia@example.com $12.50');

  expect(captureReport(error)).toEqual({
    operation: 'render',
    errorName: 'TypeError',
    stack: 'formatMoney@1:845120',
  });
});

test('a message line that looks like a frame is not sent', () => {
  const error = createHermesError('Paid\n    at Lido (Paris:12:30)');

  expect(captureReport(error).stack).toBe('formatMoney@1:845120');
});

test.each(['mia@example.com', 'Mia Chen', '0491570006'])(
  'the name and code %j are not sent',
  (text) => {
    expect(captureReport({ name: text, code: text })).toEqual({
      operation: 'render',
      stack: '',
    });
  }
);

test.each(['Mia', null, undefined])(
  'the thrown value %j is reported without its content',
  (value) => {
    expect(captureReport(value)).toEqual({ operation: 'render', stack: '' });
  }
);

test('a frame without a function name keeps its position', () => {
  const error = createHermesError('', [
    '    at ?anon_0_ (address at index.android.bundle:1:512)',
  ]);

  expect(captureReport(error).stack).toBe('anonymous@1:512');
});

test('frames outside the bundle are omitted', () => {
  const error = createHermesError('Failed', [
    '    at map (native)',
    '    at tryCallOne (address at InternalBytecode.js:1:1180)',
    FRAME,
  ]);

  expect(captureReport(error).stack).toBe('formatMoney@1:845120');
});

test('a stack is cut to 20 frames', () => {
  const error = createHermesError('Failed', Array(50).fill(FRAME));

  expect(captureReport(error).stack.split(' ')).toHaveLength(20);
});

test.each([
  new ApiError(422, { code: 'insufficient_funds', message: 'Not enough AUD.' }),
  new CancelledError('The session has ended.'),
  new NetworkError('timeout'),
])('the expected error "$message" is not reported', (error) => {
  expect(captureReport(error)).toBeUndefined();
});

describe('the app reports', () => {
  function listNativeFailures() {
    return listReports()
      .filter(({ errorCode }) => errorCode === 'E_NATIVE')
      .map(({ operation }) => operation);
  }

  test('a keychain that cannot be read at launch', async () => {
    const tokenStore = { ...createMemoryStore(), getItem: rejectNativeCall };

    await renderApp({
      services: { errorReporter, tokenStore },
      isSignedIn: false,
    });

    expect(listNativeFailures()).toContain('restoreSession');
  });

  test('a query cache that cannot be stored', async () => {
    const { services } = await renderApp({ services: { errorReporter } });
    services.cacheStore.setItem = rejectNativeCall;

    await waitForCacheWrite();

    expect(listNativeFailures()).toContain('persistQueries');
  });

  test('a money action that cannot be stored', async () => {
    const { services } = await renderApp({ services: { errorReporter } });
    await pressButton('Swap');
    await typeText('You swap', '50');
    services.cacheStore.setItem = rejectNativeCall;

    await pressButton('Confirm');

    expect(listNativeFailures()).toContain('storeAction');
  });

  test('a native failure inside a query', async () => {
    const { services, restartApp } = await renderApp({
      services: { errorReporter },
    });
    services.createPushService = (requests) => ({
      ...createScriptedPush().createPushService(requests),
      getPermission: rejectNativeCall,
    });

    await restartApp();

    expect(listNativeFailures()).toContain('query');
  });

  test('a native failure inside a mutation', async () => {
    const deviceInfoReader = { getIdentity: rejectNativeCall };
    await renderApp({
      services: { deviceInfoReader, errorReporter },
      isSignedIn: false,
    });

    await submitCredentials('mia@example.com');

    expect(listNativeFailures()).toContain('mutation');
  });

  test('nothing during a normal launch', async () => {
    await renderApp({ services: { errorReporter } });

    expect(listReports()).toEqual([]);
  });
});
