import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../../i18n';
import { formatShortDate } from '../../utils/dates';
import type { Trip } from './types';

/** "2 Jan", "2–15 Jan" or "28 Jan – 3 Feb", with the year if it does not end this year. */
export function formatDateRange({
  startDate,
  endDate,
}: Pick<Trip, 'startDate' | 'endDate'>): string {
  const endText = formatShortDate(endDate);
  if (startDate === endDate) {
    return endText;
  }
  const start = parseISO(startDate);
  return isSameMonth(start, parseISO(endDate))
    ? `${format(start, 'd')}–${endText}`
    : `${format(start, 'd MMM')} – ${endText}`;
}

/** "2–15 Jan · day 7 of 14" during the trip, else "2–15 Jan · 14 days". */
export function formatTripSchedule(trip: Trip): string {
  const dates = formatDateRange(trip);
  const { dayNumber, dayCount } = trip;
  return dayNumber === null
    ? i18n.t('schedule', { ns: 'trips', dates, count: dayCount })
    : i18n.t('activeSchedule', { ns: 'trips', dates, dayNumber, dayCount });
}
