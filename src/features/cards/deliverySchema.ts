import * as z from 'zod/mini';
import { addressSchema, buildRequiredTextSchema } from '../../components';
import { i18n } from '../../i18n';

const overseasAddressSchema = z.object({
  country: buildRequiredTextSchema(i18n.t('chooseCountry')),
  hotel: z.string(),
  street: buildRequiredTextSchema(i18n.t('address.streetRequired')),
  suburb: buildRequiredTextSchema(i18n.t('cards:overseas.cityRequired')),
  state: z.string(),
  postcode: z.string(),
});

export const deliverySchema = z.discriminatedUnion('destination', [
  z.object({ destination: z.literal('domestic'), address: addressSchema }),
  z.object({
    destination: z.literal('overseas'),
    address: overseasAddressSchema,
  }),
]);

export type DeliveryValues = z.input<typeof deliverySchema>;
