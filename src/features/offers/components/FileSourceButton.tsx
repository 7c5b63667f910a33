import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { AppText, Touchable } from '../../../components';
import { colors, tw } from '../../../theme';
import type { FileSource } from '../types';

const SOURCE_ICONS = { camera: Camera, library: Images, documents: FileUp };

interface FileSourceButtonProps {
  source: FileSource;
  fieldLabel: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function FileSourceButton({
  source,
  fieldLabel,
  isDisabled,
  onPress,
}: FileSourceButtonProps) {
  const { t } = useTranslation('studentId');
  const Icon = SOURCE_ICONS[source];
  const sourceName = t(`files.sources.${source}`);
  return (
    <Touchable
      aria-label={t('files.sourceButton', {
        label: fieldLabel,
        source: sourceName,
      })}
      isDisabled={isDisabled}
      onPress={onPress}
      style={tw`min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-lg bg-surface-raised px-1.5`}
    >
      <Icon size={16} color={colors.accent} />
      <AppText variant="badge">{sourceName}</AppText>
    </Touchable>
  );
}
