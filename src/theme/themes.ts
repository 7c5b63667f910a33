import { createContext, useContext } from 'react';
import { create } from 'twrnc';
import type { TailwindFn } from 'twrnc';
import { darkColors, lightColors, lightTints } from './colors';
import type { Colors } from './colors';

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Colors;
  /** The hue of each colour for fills, such as badges. In `tw`, it is `bg-tint-danger/12`. */
  tints: Colors;
  backdropOpacity: number;
  tw: TailwindFn;
}

function createTheme(tokens: Omit<Theme, 'tw'>): Theme {
  const { colors, tints } = tokens;
  const tw = create({
    theme: {
      colors: { ...colors, tint: tints, transparent: 'transparent' },
      extend: { borderRadius: { card: '20px', control: '12px' } },
    },
  });
  return { ...tokens, tw };
}

export const themes = {
  dark: createTheme({
    colorScheme: 'dark',
    colors: darkColors,
    tints: darkColors,
    backdropOpacity: 0.7,
  }),
  light: createTheme({
    colorScheme: 'light',
    colors: lightColors,
    tints: lightTints,
    backdropOpacity: 0.35,
  }),
};

/** Content on a gradient or the camera's preview is given `themes.dark` in either appearance. */
export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
