import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

/** An ISO timestamp, an ISO calendar date, or a Date. */
type DateInput = string | Date;

/** ISO calendar dates, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const SYDNEY_DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Australia/Sydney',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** `parseISO` reads a calendar date as local midnight, so the day never shifts. */
function convertToDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

/** "2027-01-08", in the phone's time zone. */
export function formatIsoDate(input: DateInput): string {
  return format(convertToDate(input), 'yyyy-MM-dd');
}

/** Today's ISO calendar date in Sydney, which the server's expiry dates follow. */
export function getSydneyDate(): string {
  const [month, day, year] = SYDNEY_DATE_FORMAT.format(new Date()).split('/');
  return `${year}-${month}-${day}`;
}

/** The IANA name of the phone's time zone, such as "Asia/Tokyo". */
export function getTimeZoneName(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isSameDateRange(first: DateRange, second?: DateRange): boolean {
  return (
    first.startDate === second?.startDate && first.endDate === second.endDate
  );
}

/** "14 March 2004" */
export function formatLongDate(input: DateInput): string {
  return format(convertToDate(input), 'd MMMM yyyy');
}

/** "7 Feb", with the year if it is not this year. */
export function formatShortDate(input: DateInput): string {
  const date = convertToDate(input);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** "2–15 Jan" or "28 Jan – 3 Feb", with each year that is not this year. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatShortDate(endDate);
  if (startDate === endDate) {
    return endText;
  }
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  if (isSameMonth(start, end)) {
    return `${format(start, 'd')}–${endText}`;
  }
  const startText = isSameYear(start, end)
    ? format(start, 'd MMM')
    : formatShortDate(start);
  return `${startText} – ${endText}`;
}

/** "8:12 pm", which never wraps. */
export function formatTime(input: DateInput): string {
  return format(convertToDate(input), 'h:mm\u00a0aaa');
}

/** "8 Jan 2027, 9:41 am" */
export function formatDateTime(input: DateInput): string {
  return format(convertToDate(input), 'd MMM yyyy, h:mm aaa');
}

/** "Today", "Yesterday" or "7 Feb". */
export function formatRelativeDay(input: DateInput): string {
  const date = convertToDate(input);
  if (isToday(date)) {
    return i18n.t('today');
  }
  return isYesterday(date) ? i18n.t('yesterday') : formatShortDate(date);
}

/** "8:12 pm" today, else "7 Feb, 8:12 pm". */
export function formatRecentTime(input: DateInput): string {
  const time = formatTime(input);
  return isToday(convertToDate(input))
    ? time
    : `${formatShortDate(input)}, ${time}`;
}

/** "4:05" for 245 seconds. */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
