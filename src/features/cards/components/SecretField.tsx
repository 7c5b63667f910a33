import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Touchable,
  useCopySecret,
  useFittedFontSize,
} from '../../../components';
import { useTheme } from '../../../theme';

const MAX_FONT_SIZE = 19;

interface SecretFieldProps {
  label: string;
  value: string;
  /** Defaults to `value`, which is what gets copied. */
  displayText?: string;
}

/** A value on the card image that a tap copies. Its text fits the card's fixed proportions. */
export function SecretField({
  label,
  value,
  displayText = value,
}: SecretFieldProps) {
  const { t } = useTranslation('cards');
  const { colors, tw } = useTheme();
  const copySecret = useCopySecret();
  const { fontSize, onLayout } = useFittedFontSize(
    displayText.length,
    MAX_FONT_SIZE
  );

  return (
    <Touchable
      // The spaces make a screen reader speak one digit at a time.
      aria-label={t('reveal.copy', { label, value: [...value].join(' ') })}
      onPress={() => copySecret(value)}
      style={tw`min-h-12 flex-1 flex-row items-center gap-1 rounded-control bg-black/45 px-3`}
    >
      <View onLayout={onLayout} style={tw`flex-1`}>
        <AppText variant="caption" allowFontScaling={false} style={tw`text-xs`}>
          {label}
        </AppText>
        <AppText
          variant="button"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[tw`tabular-nums`, { fontSize }]}
        >
          {displayText}
        </AppText>
      </View>
      <Copy size={16} color={colors.white} />
    </Touchable>
  );
}
