import { View } from 'react-native';
import { Logo } from '../../../components';
import { useServices } from '../../../services';
import { gradients, useTheme } from '../../../theme';
import type { Card } from '../hooks/useCards';

interface CardThumbnailProps {
  type: Card['type'];
  isFrozen?: boolean;
}

export function CardThumbnail({ type, isFrozen = false }: CardThumbnailProps) {
  const { tw } = useTheme();
  const { Gradient } = useServices().views;
  return (
    <View aria-hidden style={tw`h-8 w-12 overflow-hidden rounded-md`}>
      <Gradient
        colors={gradients[isFrozen ? 'frozenCard' : (`${type}Card` as const)]}
        direction="diagonal"
      />
      <View style={tw`p-1`}>
        <Logo size={14} color="white" />
      </View>
    </View>
  );
}
