export {
  SessionProvider,
  useApi,
  useAuthentication,
  useSession,
} from './SessionProvider';
export {
  ConnectivityProvider,
  useIsOffline,
  useIsUpdateRequired,
} from './ConnectivityProvider';
export { unwrapResponse } from './client';
export type { ApiClient } from './client';
export {
  ApiError,
  CancelledError,
  UnconfirmedWriteError,
  describeError,
  hasErrorCode,
  isPermanentRejection,
  isRejection,
  isRequestError,
} from './errors';
export { buildMultipartBody } from './multipart';
export {
  HOME_SECTION,
  fetchHomeSection,
  isHomeSection,
  storeBalances,
} from './homeSections';
export { applyResourceVersions, invalidateResources } from './invalidation';
export type { ResourceVersions } from './invalidation';
export {
  CURSOR_PAGINATION,
  keepFirstPage,
  listPageResults,
} from './pagination';
export type { CursorPage } from './pagination';
export { PERSISTED, STALE_TIMES_MS } from './queryCache';
export { queryKeys } from './queryKeys';
export type { Resource } from './resources';
export type { Session } from './session';
export { deleteStoredQueries } from './sessionStorage';
export type { Schemas, WalletCurrency } from './types';
export { useHomeSection } from './useHomeSection';
