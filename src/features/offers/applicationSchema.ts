import * as z from 'zod/mini';
import { buildRequiredTextSchema } from '../../components';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../services';

/** A correction needs no files, because the server keeps those that it omits. */
export function buildApplicationSchema(isCorrection: boolean) {
  function buildFileSchema(name: 'photo' | 'document') {
    return z.custom<PickedFile | null>(
      (file) => isCorrection || file !== null,
      i18n.t(`studentId:files.${name}.required`)
    );
  }

  return z.object({
    institution: buildRequiredTextSchema(
      i18n.t('studentId:application.institutionRequired')
    ),
    idNumber: buildRequiredTextSchema(
      i18n.t('studentId:application.idNumberRequired')
    ),
    validUntil: buildRequiredTextSchema(
      i18n.t('studentId:application.validUntilRequired')
    ),
    photo: buildFileSchema('photo'),
    document: buildFileSchema('document'),
  });
}

export type StudentApplication = z.output<
  ReturnType<typeof buildApplicationSchema>
>;
