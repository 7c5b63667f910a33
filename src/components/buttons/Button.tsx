import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../api';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', textColor: 'on-accent' },
  secondary: { background: 'bg-tint-text/8', textColor: 'text' },
  danger: { background: 'bg-tint-danger/12', textColor: 'danger' },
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
  const { colors, tw } = useTheme();
  const isOffline = useIsOffline();
  const { background, textColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled || isLoading || (requiresConnection && isOffline)}
      style={tw.style(
        'min-h-[54px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2',
        background,
        isLoading && 'opacity-100'
      )}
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
