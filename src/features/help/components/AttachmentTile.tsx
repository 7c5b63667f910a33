import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import {
  AppText,
  IconBadge,
  Touchable,
  useExportUploadedFile,
} from '../../../components';
import { useTheme } from '../../../theme';
import { formatFileSize } from '../../../utils/files';
import type { Attachment } from '../types';

interface AttachmentTileProps {
  attachment: Attachment;
}

/** A photo opens on its own screen, and a PDF in the system's sheet. */
export function AttachmentTile({ attachment }: AttachmentTileProps) {
  const { t } = useTranslation('messages');
  const { colors, tw } = useTheme();
  const navigation = useNavigation();
  const fileExport = useExportUploadedFile(
    '/support-attachments/{id}',
    attachment
  );
  const { byteCount, fileName, thumbnailDataUri } = attachment;
  const label = t('attachments.open', { fileName });

  if (thumbnailDataUri !== null) {
    return (
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('SupportPhoto', { attachment })}
      >
        <Image
          aria-hidden
          source={{ uri: thumbnailDataUri }}
          style={tw`size-28 rounded-2xl border border-border bg-surface`}
        />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={label}
      isDisabled={fileExport.isPending}
      onPress={fileExport.mutate}
      style={tw`max-w-full flex-row items-center gap-3 rounded-2xl bg-surface p-3 pr-4`}
    >
      {fileExport.isPending ? (
        <ActivityIndicator color={colors.accent} style={tw`size-10`} />
      ) : (
        <IconBadge icon={FileText} />
      )}
      <View style={tw`shrink`}>
        <AppText variant="label" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption" color="text-muted">
          {t('attachments.pdf', { size: formatFileSize(byteCount) })}
        </AppText>
      </View>
    </Touchable>
  );
}
