import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText, FieldLayout, PermissionNotice } from '../../../components';
import type { PickedFile } from '../../../services';
import { tw } from '../../../theme';
import { usePickFile } from '../hooks/usePickFile';
import type { FileSource } from '../types';
import { FilePreview } from './FilePreview';
import { FileSourceButton } from './FileSourceButton';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface FormFileFieldProps {
  name: 'photo' | 'document';
  sources: readonly FileSource[];
  maxFileBytes: number;
}

export function FormFileField({
  name,
  sources,
  maxFileBytes,
}: FormFileFieldProps) {
  const { t } = useTranslation('studentId');
  const { field, fieldState, formState } = useController({ name });
  const { pickFile, failure } = usePickFile(maxFileBytes, field.onChange);

  const file: PickedFile | null = field.value;
  const isReady = file !== null && !fieldState.invalid;
  const label = t(`fields.${name}`);
  const maxSize = t('files.megabytes', {
    megabytes: Math.floor(maxFileBytes / BYTES_PER_MEGABYTE),
  });
  const error =
    failure === 'tooLarge' || failure === 'pickerFailed'
      ? t(`files.${failure}`, { maxSize })
      : fieldState.error?.message;

  function handleSourcePress(source: FileSource): void {
    Keyboard.dismiss();
    pickFile(source);
  }

  return (
    <>
      <FieldLayout label={label} error={error}>
        <View style={tw`flex-1 gap-3 p-3`}>
          <View style={tw`flex-row items-center gap-3`}>
            <FilePreview file={file} isPortrait={name === 'photo'} />
            <View style={tw`flex-1`}>
              <AppText variant="label" numberOfLines={file ? 1 : undefined}>
                {file?.name ?? t(`files.${name}.emptyTitle`)}
              </AppText>
              <AppText
                variant="caption"
                color={isReady ? 'success' : 'text-muted'}
              >
                {isReady
                  ? t('files.ready')
                  : t(`files.${name}.hint`, { maxSize })}
              </AppText>
            </View>
          </View>
          <View style={tw`flex-row flex-wrap gap-2`}>
            {sources.map((source) => (
              <FileSourceButton
                key={source}
                source={source}
                fieldLabel={label}
                isDisabled={formState.isSubmitting}
                onPress={() => handleSourcePress(source)}
              />
            ))}
          </View>
        </View>
      </FieldLayout>
      {failure === 'cameraDenied' && (
        <PermissionNotice
          title={t('files.cameraDenied.title')}
          message={t('files.cameraDenied.message')}
        />
      )}
    </>
  );
}
