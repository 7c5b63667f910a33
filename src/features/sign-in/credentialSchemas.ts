import * as z from 'zod/mini';
import { i18n } from '../../i18n';

export const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.regex(/^\S+@\S+\.\S+$/, i18n.t('signIn:emailInvalid'))
  );

/** The server checks the password's strength. */
export const newPasswordSchema = z
  .string()
  .check(z.minLength(1, i18n.t('signIn:newPasswordRequired')));
