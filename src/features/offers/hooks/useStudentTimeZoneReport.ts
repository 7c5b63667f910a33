import { useMutation, useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef } from 'react';
import {
  invalidateResources,
  unwrapResponse,
  useApi,
  useIsOffline,
} from '../../../api';
import { useAppState } from '../../../hooks';
import { formatIsoDate, getTimeZoneName } from '../../../utils/dates';
import type { StudentId } from '../types';
import { useStudentIdStatus } from './useStudentIdStatus';

/** Whether the server ends an ID that can still be valid at another midnight than the phone. */
function hasExpiryMismatch({ state, validUntil, expiresAt }: StudentId) {
  const canBeValid =
    state === 'approved' || formatIsoDate(new Date()) <= validUntil;
  const localExpiry = addDays(parseISO(validUntil), 1);
  return canBeValid && localExpiry.getTime() !== Date.parse(expiresAt);
}

/** Reports the phone's time zone when it changes the instant at which the student ID ends. */
export function useStudentTimeZoneReport(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const canReport = useAppState() === 'active' && !isOffline;
  const timeZone = getTimeZoneName();
  const studentId = useStudentIdStatus(Infinity).data?.current;
  const needsReport = !!studentId && hasExpiryMismatch(studentId);
  const reportedTimeZone = useRef<string>(undefined);

  const { mutate: reportTimeZone } = useMutation({
    mutationFn: (body: { timeZone: string }) =>
      unwrapResponse(api.PUT('/student-id/time-zone', { body })),
    onSuccess() {
      invalidateResources(queryClient, ['card_program']);
    },
  });

  // Once per reconnection or return to the foreground, or devices in two zones would alternate.
  useEffect(() => {
    if (!canReport) {
      reportedTimeZone.current = undefined;
    } else if (needsReport && reportedTimeZone.current !== timeZone) {
      reportedTimeZone.current = timeZone;
      reportTimeZone({ timeZone });
    }
  }, [canReport, needsReport, reportTimeZone, timeZone]);
}
