import * as z from 'zod/mini';
import { i18n } from '../../i18n';
import { buildRequiredTextSchema } from './fieldSchemas';

const AUSTRALIAN_STATES = [
  'ACT',
  'NSW',
  'NT',
  'QLD',
  'SA',
  'TAS',
  'VIC',
  'WA',
] as const;

export const STATE_OPTIONS = AUSTRALIAN_STATES.map((state) => ({
  value: state,
  label: state,
}));

export const EMPTY_ADDRESS = {
  street: '',
  suburb: '',
  state: '',
  postcode: '',
};

export const stateSchema = z.pipe(
  z.string(),
  z.enum(AUSTRALIAN_STATES, i18n.t('address.stateRequired'))
);

export const addressSchema = z.object({
  street: buildRequiredTextSchema(i18n.t('address.streetRequired')),
  suburb: buildRequiredTextSchema(i18n.t('address.suburbRequired')),
  state: stateSchema,
  postcode: z
    .string()
    .check(z.trim(), z.regex(/^\d{4}$/, i18n.t('address.postcodeInvalid'))),
});
