import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton, PhotoViewer, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useExportAttachment, usePhotoDataUri } from '../hooks/useAttachment';

export function SupportPhotoScreen({
  route,
}: StackScreenProps<'SupportPhoto'>) {
  const { t } = useTranslation('messages');
  const { attachment } = route.params;
  const photoQuery = usePhotoDataUri(attachment.id);
  const exportAttachment = useExportAttachment(attachment);

  return (
    <Screen
      title={attachment.fileName}
      headerAction={
        <IconButton
          icon={Share}
          label={t('attachments.share')}
          isDisabled={exportAttachment.isPending}
          onPress={exportAttachment.mutate}
        />
      }
      isScrollable={false}
    >
      <PhotoViewer query={photoQuery} label={attachment.fileName} />
    </Screen>
  );
}
