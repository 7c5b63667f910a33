import * as z from 'zod/mini';
import {
  addressSchema,
  buildRequiredTextSchema,
  emailSchema,
  mobileSchema,
  newPasswordSchema,
  stateSchema,
} from '../../components';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'onboarding');

export const credentialsSchema = z.object({
  email: emailSchema,
  mobile: mobileSchema,
  password: newPasswordSchema,
});

export const personalDetailsSchema = z.object({
  legalName: buildRequiredTextSchema(t('details.legalNameRequired')),
  dob: buildRequiredTextSchema(t('details.dobRequired')),
  address: addressSchema,
});

const documentNumberSchema = buildRequiredTextSchema(
  t('document.numberRequired')
);

export const identityDocumentSchema = z.discriminatedUnion('documentType', [
  z.object({
    documentType: z.literal('passport'),
    documentNumber: documentNumberSchema,
  }),
  z.object({
    documentType: z.literal('driver_licence'),
    documentNumber: documentNumberSchema,
    licenceState: stateSchema,
    licenceCardNumber: buildRequiredTextSchema(
      t('document.cardNumberRequired')
    ),
  }),
]);
