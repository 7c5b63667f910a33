import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import type { FileSource } from './usePickFile';

export const FILE_SOURCES = ['camera', 'library', 'documents'] as const;
export const FILE_SOURCE_ICONS = {
  camera: Camera,
  library: Images,
  documents: FileUp,
};

interface FileSourceButtonsProps {
  sources?: readonly FileSource[];
  fieldLabel: string;
  isDisabled?: boolean;
  onPress: (source: FileSource) => void;
}

export function FileSourceButtons({
  sources = FILE_SOURCES,
  fieldLabel,
  isDisabled,
  onPress,
}: FileSourceButtonsProps) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();

  function renderButton(source: FileSource) {
    const Icon = FILE_SOURCE_ICONS[source];
    const sourceName = t(`files.sources.${source}`);
    return (
      <Touchable
        key={source}
        aria-label={t('files.sourceButton', {
          label: fieldLabel,
          source: sourceName,
        })}
        isDisabled={isDisabled}
        onPress={() => onPress(source)}
        style={tw`min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-lg bg-surface-raised px-1.5`}
      >
        <Icon size={16} color={colors.accent} />
        <AppText variant="badge">{sourceName}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {sources.map(renderButton)}
    </View>
  );
}
