import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api';
import type { PickedFile } from '../../services';
import { formatFileSize } from '../../utils/files';
import { AppText } from '../AppText';
import { FileField } from '../files/FileField';
import { PickedFileList } from '../files/PickedFileList';

interface FormAttachmentsFieldProps {
  name: string;
  label: string;
  /** Says what to attach, until the first file is picked. */
  hint?: string;
  /** Undefined until they have loaded. The server enforces them either way. */
  limits: Schemas['MessageLimits'] | undefined;
}

/** A list of photos and PDFs, whose schema is `attachmentsSchema`. */
export function FormAttachmentsField({
  name,
  label,
  hint,
  limits,
}: FormAttachmentsFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ name });
  const files: PickedFile[] = field.value;
  const isFull = files.length === limits?.maxAttachmentCount;

  return (
    <FileField
      label={label}
      hint={
        limits &&
        t('files.limits', {
          maxCount: limits.maxAttachmentCount,
          maxSize: formatFileSize(limits.maxFileBytes),
        })
      }
      error={fieldState.error?.message}
      maxFileBytes={limits?.maxFileBytes}
      isDisabled={isFull || formState.isSubmitting}
      onPick={(file) => field.onChange([...files, file])}
    >
      {hint !== undefined && files.length === 0 && (
        <AppText variant="caption" color="text-muted">
          {hint}
        </AppText>
      )}
      <PickedFileList
        files={files}
        isDisabled={formState.isSubmitting}
        onChange={field.onChange}
      />
    </FileField>
  );
}
