import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { getCountryName } from '../../utils/countries';
import { formatIsoDate, formatShortDate } from '../../utils/dates';
import type { Card } from './hooks/useCards';

const t = i18n.getFixedT(null, 'cards', 'delivery');

export function describeExpectedDate({ expectedOn }: Card): string {
  if (!expectedOn) {
    return t('pending');
  }
  const isOverdue = expectedOn < formatIsoDate(new Date());
  return t(isOverdue ? 'overdue' : 'expectedBy', {
    date: formatShortDate(expectedOn),
  });
}

export function formatDeliveryAddress(
  address: Schemas['DeliveryAddress']
): string {
  const { country, hotel, postcode, state, street, suburb } = address;
  const locality = [suburb, state, postcode].filter(Boolean).join(' ');
  return [hotel, street, locality, country && getCountryName(country)]
    .filter(Boolean)
    .join(', ');
}
