import { i18n } from '../../i18n';
import { formatDateRange } from '../../utils/dates';
import type { Trip } from './types';

/** "2–15 Jan · day 7 of 14" during the trip, else "2–15 Jan · 14 days". */
export function formatTripSchedule(trip: Trip): string {
  const dates = formatDateRange(trip);
  const { dayNumber, dayCount } = trip;
  return dayNumber === null
    ? i18n.t('schedule', { ns: 'trips', dates, count: dayCount })
    : i18n.t('activeSchedule', { ns: 'trips', dates, dayNumber, dayCount });
}
