import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHasPassed } from '../../../hooks';
import type { TripDetail } from '../types';

export type TripQueryState = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'isFetching' | 'refetch'
>;

/** Once the day on which `query` fetched `trip` ends, omits that day's figures and refetches. */
export function useUnexpiredTrip(
  trip: TripDetail,
  { dataUpdatedAt, refetch }: TripQueryState
): TripDetail {
  const hasDayEnded = useHasPassed(
    trip.pace ? dataUpdatedAt + trip.pace.secondsUntilDayEnds * 1000 : undefined
  );

  useEffect(() => {
    if (hasDayEnded) {
      refetch({ cancelRefetch: false });
    }
  }, [hasDayEnded, refetch]);

  return hasDayEnded
    ? { ...trip, dailyAllowance: null, dayNumber: null, pace: null }
    : trip;
}
