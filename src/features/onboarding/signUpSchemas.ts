import * as z from 'zod/mini';
import { addressSchema, stateSchema } from '../../components';
import { i18n } from '../../i18n';
import { normalizeMobile } from '../../utils/mobileNumbers';
import { emailSchema, newPasswordSchema } from '../sign-in';

const t = i18n.getFixedT(null, 'onboarding');

function requireText(message: string) {
  return z.string().check(z.trim(), z.minLength(1, message));
}

export const mobileSchema = z
  .string()
  .check(
    z.refine(
      (text) => normalizeMobile(text) !== null,
      t('credentials.mobileInvalid')
    )
  );

export const credentialsSchema = z.object({
  email: emailSchema,
  mobile: mobileSchema,
  password: newPasswordSchema,
});

export const personalDetailsSchema = z.object({
  legalName: requireText(t('details.legalNameRequired')),
  dob: requireText(t('details.dobRequired')),
  address: addressSchema,
});

const documentNumberSchema = requireText(t('document.numberRequired'));

export const identityDocumentSchema = z.discriminatedUnion('documentType', [
  z.object({
    documentType: z.literal('passport'),
    documentNumber: documentNumberSchema,
  }),
  z.object({
    documentType: z.literal('driver_licence'),
    documentNumber: documentNumberSchema,
    licenceState: stateSchema,
    licenceCardNumber: requireText(t('document.cardNumberRequired')),
  }),
]);
