import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import type { PickedFile } from '../../services';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { IconBadge } from '../graphics/IconBadge';

const PREVIEWABLE_NAME_PATTERN = /\.(jpe?g|png)$/i;

interface PickedFileListProps {
  files: PickedFile[];
  isDisabled: boolean;
  onChange: (files: PickedFile[]) => void;
}

/** The files that are about to be sent, each with a button that removes it. */
export function PickedFileList({
  files,
  isDisabled,
  onChange,
}: PickedFileListProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  if (files.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={tw`grow-0`}
      contentContainerStyle={tw`gap-2`}
    >
      {files.map((file, index) => (
        <View
          key={index}
          style={tw`flex-row items-center rounded-control border border-border p-1.5 pr-0`}
        >
          {PREVIEWABLE_NAME_PATTERN.test(file.name) ? (
            <Image
              aria-hidden
              source={{ uri: file.uri }}
              style={tw`size-11 rounded-lg border border-border bg-surface-raised`}
            />
          ) : (
            <IconBadge icon={FileText} size={44} />
          )}
          <AppText variant="label" numberOfLines={1} style={tw`ml-2 max-w-28`}>
            {file.name}
          </AppText>
          <IconButton
            variant="plain"
            icon={X}
            label={t('files.remove', { name: file.name })}
            isDisabled={isDisabled}
            onPress={() => onChange(files.filter((other) => other !== file))}
          />
        </View>
      ))}
    </ScrollView>
  );
}
