export const darkColors = {
  'background': '#1a1a1a',
  'surface': '#2a2a2a',
  'surface-raised': '#3a3a3a',
  'border': '#444444',
  'text': '#ffffff',
  'text-muted': '#a6a6a6',
  'accent': '#81b0ff',
  'on-accent': '#10203d',
  'accent-tint': '#1a2332',
  'accent-glow': '#1b2b4d',
  'success': '#66d98a',
  'warning': '#ffa733',
  'danger': '#ff8080',
  'food': '#ffa733',
  'drinks': '#ff9ccf',
  'transport': '#5fd4d0',
  'accommodation': '#c0a3ff',
  // For a background of the `text` colour, such as a toast's.
  'success-inverse': '#15803d',
  'danger-inverse': '#c62828',
  'black': '#000000',
  'white': '#ffffff',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

export const lightColors: Colors = {
  'background': '#f3f5f8',
  'surface': '#ffffff',
  'surface-raised': '#e8ebf0',
  'border': '#dde1e8',
  'text': '#14171c',
  'text-muted': '#565d68',
  'accent': '#1d56c4',
  'on-accent': '#ffffff',
  'accent-tint': '#e1eafb',
  'accent-glow': '#d3e1fb',
  'success': '#146c35',
  'warning': '#9a4a00',
  'danger': '#b3211a',
  'food': '#9a4a00',
  'drinks': '#a3216a',
  'transport': '#0b6b68',
  'accommodation': '#6539c0',
  'success-inverse': darkColors.success,
  'danger-inverse': darkColors.danger,
  'black': darkColors.black,
  'white': darkColors.white,
};

/** Fills use saturated hues, because the dark text colours look grey at low opacity. */
export const lightTints: Colors = {
  ...lightColors,
  'text': '#1c3358',
  'text-muted': '#566c90',
  'accent': '#0a64ff',
  'success': '#00b347',
  'warning': '#ff8c00',
  'danger': '#ff2d20',
  'food': '#ff8c00',
  'drinks': '#f0148c',
  'transport': '#00b3ad',
  'accommodation': '#7a33ff',
};

/** The same in both colour schemes. */
export const gradients = {
  virtualCard: ['#12306e', '#2458c4', '#4f8cf5'],
  physicalCard: ['#b8480a', '#ff9500'],
  frozenCard: ['#2f3238', '#4a4f59', '#6b727f'],
} as const;

/** Returns 6-digit hex `color` as 8-digit hex. The default opacity is that of badges and pills. */
export function addOpacity(color: string, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return color + alpha;
}
