import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { addOpacity, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { IconBadge } from '../graphics/IconBadge';

interface StatusMessageProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
}

/** The centred icon and text of a screen that reports one status. It takes the free height. */
export function StatusMessage({
  icon,
  color = 'accent',
  title,
  message,
}: StatusMessageProps) {
  const { tints, tw } = useTheme();

  return (
    <View style={tw`grow justify-center gap-2 pb-3`}>
      <View
        style={[
          tw`mb-2 self-center rounded-full p-3`,
          { backgroundColor: addOpacity(tints[color], 0.06) },
        ]}
      >
        <IconBadge icon={icon} color={color} size={76} />
      </View>
      <AppText role="heading" variant="title" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText variant="paragraph" color="text-muted" style={tw`text-center`}>
        {message}
      </AppText>
    </View>
  );
}
