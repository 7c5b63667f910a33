import * as z from 'zod/mini';
import { buildRequiredTextSchema } from '../../components';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../services';

function buildRequiredFileSchema(message: string) {
  return z.pipe(
    z.custom<PickedFile | null>(),
    z.custom<PickedFile>((file) => file !== null, message)
  );
}

export const applicationSchema = z.object({
  institution: buildRequiredTextSchema(
    i18n.t('studentId:application.institutionRequired')
  ),
  idNumber: buildRequiredTextSchema(
    i18n.t('studentId:application.idNumberRequired')
  ),
  validUntil: buildRequiredTextSchema(
    i18n.t('studentId:application.validUntilRequired')
  ),
  photo: buildRequiredFileSchema(i18n.t('studentId:files.photo.required')),
  document: buildRequiredFileSchema(
    i18n.t('studentId:files.document.required')
  ),
});

export type StudentApplication = z.output<typeof applicationSchema>;
