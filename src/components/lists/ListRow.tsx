import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';

export interface ListRowProps {
  title: string;
  /** Follows the title. */
  titleAccessory?: ReactNode;
  /** An element replaces the caption, and ignores `subtitleColor`. */
  subtitle?: string | ReactElement;
  /** Truncates a title that is shown in full elsewhere, such as a merchant's name. */
  maxTitleLines?: number;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron if the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function ListRow({
  title,
  titleAccessory,
  subtitle,
  maxTitleLines,
  titleColor,
  subtitleColor = 'text-muted',
  leading,
  trailing,
  onPress,
  isDisabled,
  isSelected,
}: ListRowProps) {
  const { colors, tw } = useTheme();
  const isLargeText = useIsLargeText();
  const content = (
    <View style={tw`min-h-15 flex-row items-center gap-3 py-2.5`}>
      {leading}
      <View
        style={tw.style(
          'flex-1 flex-row flex-wrap items-center gap-x-3',
          isLargeText ? 'gap-y-1' : 'justify-end'
        )}
      >
        {/* `trailing` wraps below the text if the text would be narrower than its flex basis. */}
        <View
          style={tw.style(
            'shrink grow',
            isLargeText ? 'basis-[78%]' : 'basis-20'
          )}
        >
          <View style={tw`flex-row items-center gap-1.5`}>
            <AppText
              color={titleColor}
              numberOfLines={maxTitleLines}
              style={tw`min-w-0 shrink`}
            >
              {title}
            </AppText>
            {titleAccessory}
          </View>
          {typeof subtitle === 'object' && subtitle}
          {typeof subtitle === 'string' && subtitle !== '' ? (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? (
          <View style={!isLargeText && tw`items-end`}>{trailing}</View>
        ) : null}
      </View>
      {onPress && trailing === undefined && (
        <ChevronRight size={18} color={colors['text-muted']} />
      )}
    </View>
  );

  return onPress ? (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      isDisabled={isDisabled}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}
