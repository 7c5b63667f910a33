import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppTextInput } from './AppTextInput';

const MAX_SEARCH_LENGTH = 60;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();
  return (
    <View
      style={tw`min-h-11 flex-row items-center gap-2.5 rounded-control bg-surface pl-3.5`}
    >
      <Search size={18} color={colors['text-muted']} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        style={tw`flex-1 self-stretch`}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
