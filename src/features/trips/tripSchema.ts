import * as z from 'zod/mini';
import { homeAmountSchema } from '../../components';
import { i18n } from '../../i18n';
import type { Trip } from './types';

const t = i18n.getFixedT(null, 'trips', 'form.errors');

const budgetSchema = z.pipe(
  z.transform((text: string) => text.trim() || null),
  z.nullable(homeAmountSchema)
);

export const tripSchema = z
  .object({
    countries: z
      .array(z.string())
      .check(z.minLength(1, t('countriesRequired'))),
    startDate: z.string().check(z.minLength(1, t('startDateRequired'))),
    endDate: z.string().check(z.minLength(1, t('endDateRequired'))),
    timeZone: z.string(),
    budgetAUD: budgetSchema,
    customName: z.string().check(z.trim()),
  })
  .check(
    z.refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: t('endBeforeStart'),
    })
  );

export type TripFormValues = z.input<typeof tripSchema>;

/** Includes every field of `trip`, because an update resets the fields that it omits. */
export function buildTripFormValues(trip: Trip | undefined): TripFormValues {
  return {
    countries: trip?.destinations.map(({ country }) => country) ?? [],
    startDate: trip?.startDate ?? '',
    endDate: trip?.endDate ?? '',
    timeZone: trip?.timeZone ?? '',
    budgetAUD: trip?.budgetAUD ?? '',
    customName: trip?.customName ?? '',
  };
}
