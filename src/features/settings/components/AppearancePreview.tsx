import { View } from 'react-native';
import type { Appearance } from '../../../services';
import { themes, useTheme } from '../../../theme';

const COLOR_SCHEMES = {
  dark: ['dark', 'dark'],
  light: ['light', 'light'],
  system: ['dark', 'light'],
} as const;

interface AppearancePreviewProps {
  appearance: Appearance;
}

/** A miniature of Home, drawn as a left and a right half so that `system` can show both. */
export function AppearancePreview({ appearance }: AppearancePreviewProps) {
  const { tw } = useTheme();
  return (
    <View
      aria-hidden
      style={tw`flex-row overflow-hidden rounded-control border border-border`}
    >
      {COLOR_SCHEMES[appearance].map((colorScheme, index) => (
        <View
          key={index}
          style={tw.style('w-8 overflow-hidden', index > 0 && 'items-end')}
        >
          <HomeMiniature colorScheme={colorScheme} />
        </View>
      ))}
    </View>
  );
}

function HomeMiniature({ colorScheme }: { colorScheme: keyof typeof themes }) {
  const { tw } = themes[colorScheme];
  return (
    <View style={tw`w-16 gap-1 bg-background p-1.5 pt-2.5`}>
      <View style={tw`items-center gap-2 rounded-lg bg-surface py-2.5`}>
        <View style={tw`h-2 w-8 rounded-full bg-text`} />
        <View style={tw`flex-row gap-1`}>
          <View style={tw`size-2 rounded-full bg-accent`} />
          <View style={tw`size-2 rounded-full bg-surface-raised`} />
          <View style={tw`size-2 rounded-full bg-surface-raised`} />
          <View style={tw`size-2 rounded-full bg-surface-raised`} />
        </View>
      </View>
      {['bg-food', 'bg-transport', 'bg-accommodation'].map((iconClass) => (
        <View
          key={iconClass}
          style={tw`flex-row items-center gap-1.5 rounded-md bg-surface p-1.5`}
        >
          <View style={tw.style('size-2 rounded-full', iconClass)} />
          <View style={tw`h-1 flex-1 rounded-full bg-border`} />
        </View>
      ))}
    </View>
  );
}
