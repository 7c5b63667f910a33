import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FileField } from '../../../components';
import type { FileSource } from '../../../components';
import type { PickedFile } from '../../../services';
import { useTheme } from '../../../theme';
import { formatFileSize } from '../../../utils/files';
import type { StudentId } from '../types';
import { FilePreview } from './FilePreview';

interface ApplicationFileFieldProps {
  name: 'photo' | 'document';
  /** The application under correction, whose file stays unless another is picked. */
  sentApplication: StudentId | undefined;
  sources: readonly FileSource[];
  maxFileBytes: number;
}

export function ApplicationFileField({
  name,
  sentApplication,
  sources,
  maxFileBytes,
}: ApplicationFileFieldProps) {
  const { t } = useTranslation('studentId');
  const { tw } = useTheme();
  const { field, fieldState, formState } = useController({ name });
  const file: PickedFile | null = field.value;
  const isReady = file !== null && !fieldState.invalid;
  const maxSize = formatFileSize(maxFileBytes);
  const unpickedState = sentApplication ? 'sent' : 'empty';

  return (
    <FileField
      label={t(`fields.${name}`)}
      error={fieldState.error?.message}
      sources={sources}
      maxFileBytes={maxFileBytes}
      isDisabled={formState.isSubmitting}
      onPick={field.onChange}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <FilePreview
          hasFile={file !== null || sentApplication !== undefined}
          isPortrait={name === 'photo'}
          portraitUri={file?.uri ?? sentApplication?.portraitDataUri}
        />
        <View style={tw`flex-1`}>
          <AppText variant="label" numberOfLines={file ? 1 : undefined}>
            {file?.name ?? t(`files.${name}.${unpickedState}Title`)}
          </AppText>
          <AppText variant="caption" color={isReady ? 'success' : 'text-muted'}>
            {isReady
              ? t('files.ready')
              : t(`files.${name}.${unpickedState}Hint`, { maxSize })}
          </AppText>
        </View>
      </View>
    </FileField>
  );
}
