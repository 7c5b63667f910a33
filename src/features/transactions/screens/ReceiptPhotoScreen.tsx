import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton, PhotoViewer, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useExportReceipt, useReceiptPhoto } from '../hooks/useReceiptFiles';

export function ReceiptPhotoScreen({
  route,
}: StackScreenProps<'ReceiptPhoto'>) {
  const { t } = useTranslation('annotations');
  const { receiptFile } = route.params;
  const photoQuery = useReceiptPhoto(receiptFile.id);
  const fileExport = useExportReceipt(receiptFile);

  return (
    <Screen
      title={t('receipts.photoTitle')}
      headerAction={
        <IconButton
          icon={Share}
          label={t('receipts.share')}
          isDisabled={fileExport.isPending}
          onPress={fileExport.mutate}
        />
      }
      isScrollable={false}
    >
      <PhotoViewer query={photoQuery} label={t('receipts.photoTitle')} />
    </Screen>
  );
}
