import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FileField } from '../../../components';
import type { FileSource } from '../../../components';
import type { PickedFile } from '../../../services';
import { useTheme } from '../../../theme';
import { formatFileSize } from '../../../utils/files';
import { FilePreview } from './FilePreview';

interface ApplicationFileFieldProps {
  name: 'photo' | 'document';
  sources: readonly FileSource[];
  maxFileBytes: number;
}

export function ApplicationFileField({
  name,
  sources,
  maxFileBytes,
}: ApplicationFileFieldProps) {
  const { t } = useTranslation('studentId');
  const { tw } = useTheme();
  const { field, fieldState, formState } = useController({ name });
  const file: PickedFile | null = field.value;
  const isReady = file !== null && !fieldState.invalid;
  const maxSize = formatFileSize(maxFileBytes);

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
        <FilePreview file={file} isPortrait={name === 'photo'} />
        <View style={tw`flex-1`}>
          <AppText variant="label" numberOfLines={file ? 1 : undefined}>
            {file?.name ?? t(`files.${name}.emptyTitle`)}
          </AppText>
          <AppText variant="caption" color={isReady ? 'success' : 'text-muted'}>
            {isReady ? t('files.ready') : t(`files.${name}.hint`, { maxSize })}
          </AppText>
        </View>
      </View>
    </FileField>
  );
}
