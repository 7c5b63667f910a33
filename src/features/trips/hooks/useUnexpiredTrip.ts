import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOffline } from '../../../api';
import { useHasPassed } from '../../../hooks';
import type { Trip, TripDetail } from '../types';
import { useCurrentTrip } from './useTrips';

export type TripQueryState = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'isFetching' | 'refetch'
>;

/** Once the day on which `query` fetched `trip` ends, omits that day's figures and refetches. */
export function useUnexpiredTrip<Data extends TripDetail | null | undefined>(
  trip: Data,
  { dataUpdatedAt, refetch }: TripQueryState
): Data {
  const hasDayEnded = useHasPassed(
    trip?.pace
      ? dataUpdatedAt + trip.pace.secondsUntilDayEnds * 1000
      : undefined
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

/**
 * Returns a function that gives a listed trip's day number today, or null if it is unknown.
 * The list does not say when its day ends, but the current trip does.
 */
export function useDayNumberLookup(): (trip: Trip) => number | null {
  const isOffline = useIsOffline();
  const currentTripQuery = useCurrentTrip();
  const currentTrip = useUnexpiredTrip(currentTripQuery.data, currentTripQuery);
  return (trip) => {
    if (trip.id === currentTrip?.id) {
      return currentTrip.dayNumber;
    }
    return isOffline ? null : trip.dayNumber;
  };
}
