import { useTranslation } from 'react-i18next';
import { PhotoScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';

export function ReceiptPhotoScreen({
  route,
}: StackScreenProps<'ReceiptPhoto'>) {
  const { t } = useTranslation('annotations');
  return (
    <PhotoScreen
      title={t('receipts.photoTitle')}
      path="/receipt-files/{id}"
      file={route.params.receiptFile}
    />
  );
}
