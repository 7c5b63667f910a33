import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { textStyles, useTheme } from '../theme';
import type { ColorName, TextVariant } from '../theme';

export const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.4;
// iOS does not shrink a line height with its font. If layout rounds the frame below that height,
// no size fits and the text drops to 4 points.
const FITTED_TEXT_STYLE = { lineHeight: undefined };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        textStyles[variant],
        { color: colors[color] },
        style,
        textProps.adjustsFontSizeToFit && FITTED_TEXT_STYLE,
      ]}
      {...textProps}
    />
  );
}
