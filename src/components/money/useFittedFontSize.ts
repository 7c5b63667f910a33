import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

// The mean advance of Inter Bold's digits and separators, rounded up, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.66;

/** Shrinks `maxFontSize` until `characterCount` digits fit the view that takes `onLayout`. */
export function useFittedFontSize(
  characterCount: number,
  maxFontSize: number
): { fontSize: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(useWindowDimensions().width);
  return {
    fontSize: Math.min(
      maxFontSize,
      Math.floor(width / (characterCount * CHARACTER_WIDTH_RATIO))
    ),
    // A hidden screen reports a width of zero.
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width),
  };
}
