import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useServices } from '../../services';
import { ThemeContext, gradients, themes, useTheme } from '../../theme';

const ARC_SCALES = [1, 0.91, 0.82, 0.73, 0.64, 0.55];

interface BrandPanelProps extends ViewProps {
  gradient?: keyof typeof gradients;
}

/** A gradient with the brand's arcs: the background of cards, banners and the student ID. */
export function BrandPanel({
  gradient = 'virtualCard',
  style,
  children,
  ...viewProps
}: BrandPanelProps) {
  const { colors, tw } = useTheme();
  const { Gradient } = useServices().views;
  return (
    <View style={[tw`overflow-hidden rounded-card p-5`, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Gradient colors={gradients[gradient]} direction="diagonal" />
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 350 220"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          {ARC_SCALES.map((scale) => (
            <Ellipse
              key={scale}
              cx={350}
              cy={330}
              rx={360 * scale}
              ry={280 * scale}
              fill="none"
              stroke={colors.white}
              strokeOpacity={0.2 * scale ** 2}
            />
          ))}
        </Svg>
      </View>
      <ThemeContext value={themes.dark}>{children}</ThemeContext>
    </View>
  );
}
