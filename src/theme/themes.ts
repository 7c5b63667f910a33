import { createContext, useContext } from 'react';
import { create } from 'twrnc';
import type { TailwindFn } from 'twrnc';
import { darkColors, lightColors } from './colors';
import type { Colors } from './colors';

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Colors;
  tw: TailwindFn;
}

function createTheme(colorScheme: Theme['colorScheme'], colors: Colors): Theme {
  const tw = create({
    theme: {
      colors: { ...colors, transparent: 'transparent' },
      extend: { borderRadius: { card: '20px', control: '12px' } },
    },
  });
  return { colorScheme, colors, tw };
}

export const themes = {
  dark: createTheme('dark', darkColors),
  light: createTheme('light', lightColors),
};

/** Content on a gradient or the camera's preview is given `themes.dark` in either appearance. */
export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
