import * as z from 'zod/mini';
import { emailSchema, mobileSchema } from '../../components';
import { formatMobile } from '../../utils/mobileNumbers';

export const contactDetailSchema = z.discriminatedUnion('contactKind', [
  z.object({ contactKind: z.literal('email'), email: emailSchema }),
  z.object({ contactKind: z.literal('mobile'), mobile: mobileSchema }),
]);

export type ContactDetail = z.output<typeof contactDetailSchema>;

export function formatContact(contact: ContactDetail): string {
  return contact.contactKind === 'email'
    ? contact.email
    : formatMobile(contact.mobile);
}
