// `today` is the ISO calendar date in Sydney, because offers expire at midnight there.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../../i18n';
import type { ColorName } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import type { Offer } from './types';

const EXPIRY_WARNING_DAYS = 7;

export function hasExpired(offer: Offer, today: string): boolean {
  return offer.expiresAt < today;
}

export function describeExpiry(
  { expiresAt }: Offer,
  today: string
): { label: string; color: ColorName } {
  const remainingDays = differenceInCalendarDays(
    parseISO(expiresAt),
    parseISO(today)
  );
  if (remainingDays > EXPIRY_WARNING_DAYS) {
    return {
      label: i18n.t('offers:expiry.date', { date: formatShortDate(expiresAt) }),
      color: 'text-muted',
    };
  }
  return {
    label:
      remainingDays === 0
        ? i18n.t('offers:expiry.lastDay')
        : i18n.t('offers:expiry.days', { count: remainingDays }),
    color: 'warning',
  };
}
