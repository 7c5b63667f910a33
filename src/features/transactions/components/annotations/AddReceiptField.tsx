import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  describeError,
  isPermanentRejection,
  useIsOffline,
} from '../../../../api';
import {
  AppText,
  DiscardGuard,
  FileField,
  Notice,
} from '../../../../components';
import { useToast } from '../../../../hooks';
import type { PickedFile } from '../../../../services';
import { useTheme } from '../../../../theme';
import { formatFileSize } from '../../../../utils/files';
import { useAddReceipt } from '../../hooks/useReceiptFiles';
import type { Annotation, AnnotationSubject } from '../../types';

interface AddReceiptFieldProps {
  subject: AnnotationSubject;
  annotation: Annotation;
}

/** Uploads a file as soon as it is picked, and keeps it for a retry if that fails. */
export function AddReceiptField({
  subject,
  annotation: { limits, receiptFiles },
}: AddReceiptFieldProps) {
  const { t } = useTranslation(['annotations', 'common']);
  const { colors, tw } = useTheme();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const upload = useAddReceipt(subject);
  const canRetry = upload.isError && !isPermanentRejection(upload.error);
  const isFull = receiptFiles.length >= limits.maxReceiptCount;

  function startUpload(file: PickedFile): void {
    upload.mutate(file, { onSuccess: () => showToast(t('receipts.added')) });
  }

  return (
    <>
      {upload.isError && (
        <Notice
          color={canRetry ? 'warning' : 'danger'}
          title={t(
            canRetry ? 'receipts.uploadFailed' : 'receipts.uploadRejected'
          )}
          message={
            canRetry
              ? t('receipts.retryHint')
              : (describeError(upload.error) ?? '')
          }
          action={
            canRetry
              ? {
                  label: t('common:actions.retry'),
                  onPress: () => startUpload(upload.variables),
                }
              : undefined
          }
        />
      )}
      <FileField
        label={t('receipts.add')}
        hint={t('common:files.limits', {
          maxCount: limits.maxReceiptCount,
          maxSize: formatFileSize(limits.maxFileBytes),
        })}
        maxFileBytes={limits.maxFileBytes}
        isDisabled={isOffline || isFull || upload.isPending || canRetry}
        onPick={startUpload}
      >
        {upload.isPending && (
          <View role="status" style={tw`flex-row items-center gap-2`}>
            <ActivityIndicator color={colors.accent} />
            <AppText variant="label">{t('receipts.uploading')}</AppText>
          </View>
        )}
      </FileField>
      <DiscardGuard hasUnsavedInput={upload.isPending || canRetry} />
    </>
  );
}
