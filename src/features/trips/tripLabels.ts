import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { formatDateRange } from '../../utils/dates';
import { getCategoryName } from '../transactions';
import type { Trip } from './types';

const t = i18n.getFixedT(null, 'trips');

/** "2–15 Jan · in 12 days", then "2–15 Jan · day 7 of 14", then "2–15 Jan · 14 days". */
export function formatTripSchedule(trip: Trip): string {
  const dates = formatDateRange(trip);
  const { dayNumber, dayCount } = trip;
  if (dayNumber !== null) {
    return t('activeSchedule', { dates, dayNumber, dayCount });
  }
  const daysUntilStart = differenceInCalendarDays(
    parseISO(trip.startDate),
    new Date()
  );
  return trip.state === 'upcoming' && daysUntilStart > 0
    ? t('upcomingSchedule', { dates, count: daysUntilStart })
    : t('schedule', { dates, count: dayCount });
}

/** "Japan · day 7 of 14" during the trip, else "Japan · 14 days". */
export function formatTripHeading({ name, dayNumber, dayCount }: Trip): string {
  return dayNumber === null
    ? t('heading', { name, count: dayCount })
    : t('activeHeading', { name, dayNumber, dayCount });
}

export function getSpendingCategoryName(
  category: Schemas['CategorySpending']['category']
): string {
  return category === 'cash' ? t('categories.cash') : getCategoryName(category);
}
