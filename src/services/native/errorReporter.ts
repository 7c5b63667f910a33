import { Platform } from 'react-native';
import { createApiClient } from '../../api/client';
import { createTransport } from '../../api/transport';
import type { ErrorReporter, ServerConnection } from '../types';

const RATE_LIMIT_WINDOW_MS = 60 * 60 * 1000;
const MAX_REPORTS_PER_WINDOW = 10;

/** Posts each distinct report once per rate limit window, with no token and no retry. */
export function createErrorReporter(server: ServerConnection): ErrorReporter {
  // With its own transport, a failed report does not mark the app as offline.
  const transport = createTransport(server);
  const api = createApiClient(server.apiUrl, transport);
  const { appVersion } = server;
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const sentReports = new Set<string>();
  let windowEndMs = 0;
  let pendingRequests: Promise<unknown> = Promise.resolve();

  return {
    sendReport(report) {
      if (Date.now() >= windowEndMs) {
        sentReports.clear();
        windowEndMs = Date.now() + RATE_LIMIT_WINDOW_MS;
      }
      const reportText = JSON.stringify(report);
      if (
        sentReports.has(reportText) ||
        sentReports.size >= MAX_REPORTS_PER_WINDOW
      ) {
        return;
      }
      sentReports.add(reportText);
      const request = api
        .POST('/error-reports', { body: { ...report, platform, appVersion } })
        .catch(() => {});
      pendingRequests = pendingRequests.then(() => request);
    },
    flushReports: () => pendingRequests,
  };
}
