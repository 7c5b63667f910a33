import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../buttons/Button';
import type { ButtonProps } from '../buttons/Button';
import { IconBadge } from '../graphics/IconBadge';
import { Surface } from '../layout/Surface';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  action,
}: EmptyStateProps) {
  const { tw } = useTheme();

  return (
    <Surface style={tw`gap-4 p-5`}>
      <View style={tw`items-center gap-1`}>
        <IconBadge icon={icon} color={color} size={60} />
        <AppText variant="section" style={tw`mt-2 text-center`}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant="paragraph"
            color="text-muted"
            style={tw`self-stretch text-center`}
          >
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
    </Surface>
  );
}
