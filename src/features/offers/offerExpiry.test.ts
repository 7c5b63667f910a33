import { buildOffer } from '../../../dev/in-memory-api/routes/offers';
import { getSydneyDate } from '../../utils/dates';
import { describeExpiry, hasExpired } from './offerExpiry';

test.each([
  ['2027-01-31', '2027-01-31T12:59:59Z', false],
  ['2027-01-31', '2027-01-31T13:00:00Z', true],
  ['2027-06-30', '2027-06-30T13:59:59Z', false],
  ['2027-06-30', '2027-06-30T14:00:00Z', true],
])(
  'with a last day of %s, at %s hasExpired is %s',
  (expiresAt, time, expected) => {
    jest.setSystemTime(new Date(time));

    expect(hasExpired(buildOffer({ expiresAt }), getSydneyDate())).toBe(
      expected
    );
  }
);

test.each([
  ['2027-01-08', 'Last day'],
  ['2027-01-09', 'Ends in 1 day'],
  ['2027-01-15', 'Ends in 7 days'],
  ['2027-01-16', 'Ends 16 Jan'],
])('on 8 January, a last day of %s reads "%s"', (expiresAt, expected) => {
  jest.setSystemTime(new Date('2027-01-08T00:00:00Z'));

  const { label } = describeExpiry(buildOffer({ expiresAt }), '2027-01-08');

  expect(label).toBe(expected);
});
