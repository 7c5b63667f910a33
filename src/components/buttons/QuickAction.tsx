import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useIsOffline } from '../../api';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface QuickActionProps {
  icon: LucideIcon;
  label: string;
  /** What a screen reader says, if `label` is too short to stand alone. */
  accessibleName?: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** False keeps the button enabled while the app is offline. */
  requiresConnection?: boolean;
}

/** A round button below a balance. */
export function QuickAction({
  icon: Icon,
  label,
  accessibleName,
  onPress,
  isPrimary = false,
  isDisabled = false,
  requiresConnection = true,
}: QuickActionProps) {
  const { colors, tw } = useTheme();
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={accessibleName}
      isDisabled={isDisabled || (requiresConnection && isOffline)}
      onPress={onPress}
      style={tw`max-w-24 flex-1 items-center gap-1.5`}
    >
      <View
        style={tw.style(
          'size-13 items-center justify-center rounded-full',
          isPrimary ? 'bg-accent' : 'bg-surface-raised'
        )}
      >
        <Icon size={22} color={isPrimary ? colors['on-accent'] : colors.text} />
      </View>
      <AppText variant="badge" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}
