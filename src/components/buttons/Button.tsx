import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../api';
import { addOpacity, colors, tw } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, textColor: 'on-accent' },
  secondary: { backgroundColor: addOpacity('white', 0.08), textColor: 'text' },
  danger: { backgroundColor: addOpacity('danger', 0.12), textColor: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Disables the button while the app is offline. Set it on every button that writes. */
  requiresConnection?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  requiresConnection = false,
}: ButtonProps) {
  const isOffline = useIsOffline();
  const { backgroundColor, textColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled || isLoading || (requiresConnection && isOffline)}
      style={[
        tw`min-h-[54px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2`,
        { backgroundColor },
        isLoading && tw`opacity-100`,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[textColor]} />}
      {Icon && !isLoading && <Icon size={20} color={colors[textColor]} />}
      <AppText
        variant="button"
        color={textColor}
        style={tw`shrink text-center`}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
