export {
  SessionProvider,
  useApi,
  useAuthentication,
  useSession,
} from './SessionProvider';
export { ConnectivityProvider, useIsOffline } from './ConnectivityProvider';
export { unwrapResponse } from './client';
export type { ApiClient } from './client';
export {
  ApiError,
  CancelledError,
  UnconfirmedWriteError,
  describeError,
  hasErrorCode,
} from './errors';
export { buildMultipartBody } from './multipart';
export {
  CURSOR_PAGINATION,
  keepFirstPage,
  listPageResults,
} from './pagination';
export type { CursorPage } from './pagination';
export { PERSISTED } from './queryCache';
export { queryKeys } from './queryKeys';
export { invalidateResources } from './resources';
export type { Resource } from './resources';
export type { Session } from './session';
export type { Schemas, WalletCurrency } from './types';
