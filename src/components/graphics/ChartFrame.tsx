import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../../theme';

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  height: number;
  /** Receives the position of a touch, from 0 at the left edge to 1 at the right. */
  onScrub: (fraction: number) => void;
  onScrubEnd?: () => void;
  children: (width: number) => ReactNode;
}

/** An SVG canvas as wide as its parent, which reports where the user touches it. */
export function ChartFrame({
  summary,
  height,
  onScrub,
  onScrubEnd,
  children,
}: ChartFrameProps) {
  const { tw } = useTheme();
  const [width, setWidth] = useState(0);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    onScrub(Math.min(1, Math.max(0, nativeEvent.locationX / width)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A hidden screen reports a width of zero.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={onScrubEnd}
      onResponderTerminate={onScrubEnd}
      style={{ height }}
    >
      {/* `locationX` is relative to the touched view, so the shapes must not receive touches. */}
      <View style={tw`pointer-events-none absolute inset-0`}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
    </View>
  );
}
