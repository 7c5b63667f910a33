import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { IconBadge } from '../../../components';
import { useTheme } from '../../../theme';

const PREVIEW_SIZE = 56;

interface FilePreviewProps {
  hasFile: boolean;
  isPortrait: boolean;
  portraitUri: string | undefined;
}

export function FilePreview({
  hasFile,
  isPortrait,
  portraitUri,
}: FilePreviewProps) {
  const { t } = useTranslation('studentId');
  const { tw } = useTheme();
  if (!hasFile) {
    return (
      <IconBadge icon={isPortrait ? UserRound : FileText} size={PREVIEW_SIZE} />
    );
  }
  if (!isPortrait) {
    return <IconBadge icon={FileCheck} color="success" size={PREVIEW_SIZE} />;
  }
  return (
    <Image
      accessible
      aria-label={t('files.preview')}
      source={{ uri: portraitUri }}
      style={[
        tw`rounded-full border border-border bg-surface-raised`,
        { width: PREVIEW_SIZE, height: PREVIEW_SIZE },
      ]}
    />
  );
}
