import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import {
  IconButton,
  QueryContent,
  Screen,
  Skeleton,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { useExportAttachment, usePhotoDataUri } from '../hooks/useAttachment';

// Only iOS zooms a ScrollView.
const MAX_ZOOM_SCALE = 4;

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
      <QueryContent
        query={photoQuery}
        skeleton={<Skeleton style={tw`aspect-3/4 w-full`} />}
      >
        {(uri) => (
          <ScrollView
            maximumZoomScale={MAX_ZOOM_SCALE}
            style={tw`-mx-5`}
            contentContainerStyle={tw`grow`}
          >
            <Image
              accessible
              aria-label={attachment.fileName}
              source={{ uri }}
              resizeMode="contain"
              style={tw`flex-1`}
            />
          </ScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
