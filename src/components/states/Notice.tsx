import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { addOpacity, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { TextButton } from '../buttons/TextButton';
import type { TextButtonProps } from '../buttons/TextButton';

const ICONS = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  color?: keyof typeof ICONS;
  title?: string;
  message: string;
  action?: TextButtonProps;
}

export function Notice({
  color = 'accent',
  title,
  message,
  action,
}: NoticeProps) {
  const { colors, tints, tw } = useTheme();
  const Icon = ICONS[color];
  return (
    <View
      style={[
        tw.style(
          'flex-row gap-2.5 rounded-control px-3.5 pt-3',
          !action && 'pb-3'
        ),
        { backgroundColor: addOpacity(tints[color], 0.12) },
      ]}
    >
      <Icon size={18} color={colors[color]} style={tw`mt-px`} />
      <View style={tw`flex-1 gap-0.5`}>
        {title !== undefined && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {action && (
          <View style={tw`-mt-1 self-start`}>
            <TextButton color={color} {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
