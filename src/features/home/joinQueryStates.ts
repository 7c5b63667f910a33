import type { RefreshableQuery } from '../../components';

/** Describes a screen that shows several `queries`. Its age is that of the oldest data. */
export function joinQueryStates(
  ...queries: RefreshableQuery[]
): RefreshableQuery {
  const updateTimes = queries
    .map((query) => query.dataUpdatedAt)
    .filter((time) => time > 0);
  return {
    dataUpdatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : 0,
    isFetching: queries.some((query) => query.isFetching),
    isRefetchError: queries.some((query) => query.isRefetchError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
