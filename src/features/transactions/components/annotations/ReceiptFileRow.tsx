import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useIsOffline } from '../../../../api';
import {
  ConfirmSheet,
  IconButton,
  ListRow,
  useExportUploadedFile,
} from '../../../../components';
import { useDisclosure, useToast } from '../../../../hooks';
import { useTheme } from '../../../../theme';
import { formatShortDate } from '../../../../utils/dates';
import { formatFileSize } from '../../../../utils/files';
import { useDeleteReceipt } from '../../hooks/useReceiptFiles';
import type { AnnotationSubject, ReceiptFile } from '../../types';
import { ReceiptThumbnail } from './ReceiptThumbnail';

interface ReceiptFileRowProps {
  subject: AnnotationSubject;
  receiptFile: ReceiptFile;
  index: number;
}

/** A photo opens on its own screen, and a PDF in the system's sheet. */
export function ReceiptFileRow({
  subject,
  receiptFile,
  index,
}: ReceiptFileRowProps) {
  const { t } = useTranslation('annotations');
  const { colors, tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast, showErrorToast } = useToast();
  const confirmation = useDisclosure();
  const deletion = useDeleteReceipt(subject);
  const fileExport = useExportUploadedFile('/receipt-files/{id}', receiptFile);
  const isPdf = receiptFile.thumbnailDataUri === null;
  const isBusy = deletion.isPending || fileExport.isPending;

  function handleOpen(): void {
    if (isPdf) {
      fileExport.mutate();
    } else {
      navigation.navigate('ReceiptPhoto', { receiptFile });
    }
  }

  function handleDelete(): void {
    // The callbacks of `mutate` would not run, because this row is gone by then.
    deletion
      .mutateAsync(receiptFile.id)
      .then(() => showToast(t('receipts.deleted')), showErrorToast);
  }

  return (
    <View style={tw`-mr-2 flex-row items-center`}>
      <View style={tw`flex-1`}>
        <ListRow
          title={t(isPdf ? 'receipts.pdf' : 'receipts.photo')}
          subtitle={t('receipts.details', {
            size: formatFileSize(receiptFile.byteCount),
            date: formatShortDate(receiptFile.createdAt),
          })}
          leading={<ReceiptThumbnail receiptFile={receiptFile} />}
          trailing={isBusy && <ActivityIndicator color={colors.accent} />}
          isDisabled={isBusy}
          onPress={handleOpen}
        />
      </View>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('receipts.delete', { number: index + 1 })}
        isDisabled={isOffline || isBusy}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('receipts.deleteTitle')}
        message={t('receipts.deleteMessage')}
        confirmLabel={t('receipts.deleteConfirm')}
        isDestructive
        onConfirm={handleDelete}
        onClose={confirmation.close}
      />
    </View>
  );
}
