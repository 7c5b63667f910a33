import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import { useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Screen } from '../layout/Screen';
import { QueryContent } from '../states/QueryContent';
import { Skeleton } from '../states/Skeleton';
import { useExportUploadedFile, usePhotoDataUri } from './useUploadedFile';
import type { UploadedFile, UploadedFilePath } from './useUploadedFile';

// Only iOS zooms a ScrollView.
const MAX_ZOOM_SCALE = 4;

interface PhotoScreenProps {
  title: string;
  path: UploadedFilePath;
  file: UploadedFile;
}

/** Shows an uploaded photo, with a button that saves or shares it. */
export function PhotoScreen({ title, path, file }: PhotoScreenProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const photoQuery = usePhotoDataUri(path, file);
  const fileExport = useExportUploadedFile(path, file);

  return (
    <Screen
      title={title}
      headerAction={
        <IconButton
          icon={Share}
          label={t('files.share')}
          isDisabled={fileExport.isPending}
          onPress={fileExport.mutate}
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
              aria-label={title}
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
