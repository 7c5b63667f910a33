import * as z from 'zod/mini';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../services';

function requireText(message: string) {
  return z.string().check(z.trim(), z.minLength(1, message));
}

function requireFile(message: string) {
  return z.pipe(
    z.custom<PickedFile | null>(),
    z.custom<PickedFile>((file) => file !== null, message)
  );
}

export const applicationSchema = z.object({
  institution: requireText(i18n.t('studentId:application.institutionRequired')),
  idNumber: requireText(i18n.t('studentId:application.idNumberRequired')),
  validUntil: requireText(i18n.t('studentId:application.validUntilRequired')),
  photo: requireFile(i18n.t('studentId:files.photo.required')),
  document: requireFile(i18n.t('studentId:files.document.required')),
});

export type StudentApplication = z.output<typeof applicationSchema>;
