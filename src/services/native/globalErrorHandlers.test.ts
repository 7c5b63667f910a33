import { createInMemoryApi } from '../../../dev/in-memory-api/createInMemoryApi';
import { stallRequest } from '../../../dev/testing/network';
import { createErrorReporter } from './errorReporter';
import { installGlobalErrorHandlers } from './globalErrorHandlers';

const ERROR = new TypeError('undefined is not a function');

function installHandlers({ isDebugBuild = false } = {}) {
  const api = createInMemoryApi();
  const defaultHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  global.__DEV__ = isDebugBuild;
  global.HermesInternal = { enablePromiseRejectionTracker };
  global.ErrorUtils.setGlobalHandler(defaultHandler);
  installGlobalErrorHandlers(createErrorReporter(api.connection));
  return { api, defaultHandler, enablePromiseRejectionTracker };
}

test('a fatal error is posted before the default handler ends the process', async () => {
  const { api, defaultHandler } = installHandlers();
  defaultHandler.mockImplementation(() => api.requests[0]?.body.operation);

  global.ErrorUtils.reportFatalError(ERROR);
  await jest.advanceTimersByTimeAsync(100);

  expect(defaultHandler).toHaveReturnedWith('uncaughtError');
});

test('a hanging endpoint delays a fatal error by at most 2 seconds', async () => {
  const { api, defaultHandler } = installHandlers();
  api.setNetwork(stallRequest);

  global.ErrorUtils.reportFatalError(ERROR);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('an error that is not fatal reaches the default handler at once', () => {
  const { defaultHandler } = installHandlers();

  global.ErrorUtils.reportError(ERROR);

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, false);
});

test('a release build posts an unhandled promise rejection', async () => {
  const { api, enablePromiseRejectionTracker } = installHandlers();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, ERROR);
  await jest.advanceTimersByTimeAsync(100);

  expect(api.requests[0].body).toMatchObject({
    operation: 'unhandledRejection',
    errorName: 'TypeError',
  });
});

test("a debug build keeps React Native's rejection tracker", () => {
  const { enablePromiseRejectionTracker } = installHandlers({
    isDebugBuild: true,
  });

  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});
