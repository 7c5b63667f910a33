import { logError } from '../logger';
import type { ErrorReporter } from '../types';

const FATAL_REPORT_TIMEOUT_MS = 2_000;

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

/** Reports uncaught errors and unhandled promise rejections to `errorReporter`. */
export function installGlobalErrorHandlers(errorReporter: ErrorReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    logError(errorReporter, 'uncaughtError', error);
    if (isFatal) {
      // `defaultHandler` ends the process, which would abort the report's request.
      await Promise.race([
        errorReporter.flushReports(),
        new Promise<void>((resolve) =>
          setTimeout(resolve, FATAL_REPORT_TIMEOUT_MS)
        ),
      ]);
    }
    defaultHandler(error, isFatal);
  });

  // Hermes has one tracker, and a debug build uses it to show rejections in LogBox.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_, error) =>
        logError(errorReporter, 'unhandledRejection', error),
    });
  }
}
