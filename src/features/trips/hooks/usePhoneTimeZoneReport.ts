import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  invalidateResources,
  unwrapResponse,
  useApi,
  useIsOffline,
} from '../../../api';
import { useAppState } from '../../../hooks';
import { getTimeZoneName } from '../../../utils/dates';
import { isUnreportedTimeZone } from '../timeZones';
import { useCurrentTrip, useNextTrip } from './useTrips';

/** Tells the server when the phone enters another time zone of the current or next trip. */
export function usePhoneTimeZoneReport(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const canReport = useAppState() === 'active' && !isOffline;
  const timeZone = getTimeZoneName();
  const trips = [useCurrentTrip().data, useNextTrip().data?.trip];
  const tripId = trips.find(
    (trip) => trip && isUnreportedTimeZone(trip, timeZone)
  )?.id;

  const { mutate: reportTimeZone } = useMutation({
    mutationFn: ({ id, ...body }: { id: string; timeZone: string }) =>
      unwrapResponse(
        api.PUT('/trips/{id}/phone-time-zone', {
          params: { path: { id } },
          body,
        })
      ),
    onSuccess() {
      invalidateResources(queryClient, ['trips']);
    },
  });

  // A failed report is sent again on the next reconnection or return to the foreground.
  useEffect(() => {
    if (canReport && tripId !== undefined) {
      reportTimeZone({ id: tripId, timeZone });
    }
  }, [canReport, reportTimeZone, timeZone, tripId]);
}
