export const colors = {
  'background': '#1a1a1a',
  'surface': '#2a2a2a',
  'surface-raised': '#3a3a3a',
  'border': '#444444',
  'text': '#ffffff',
  'text-muted': '#a6a6a6',
  'accent': '#81b0ff',
  'on-accent': '#10203d',
  'accent-tint': '#1a2332',
  'success': '#66d98a',
  'warning': '#ffa733',
  'danger': '#ff8080',
  'food': '#ffa733',
  'drinks': '#ff9ccf',
  'transport': '#5fd4d0',
  'accommodation': '#c0a3ff',
  'success-on-white': '#15803d',
  'danger-on-white': '#c62828',
  'black': '#000000',
  'white': '#ffffff',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  virtualCard: ['#12306e', '#2458c4', '#4f8cf5'],
  physicalCard: ['#b8480a', '#ff9500'],
  frozenCard: ['#2f3238', '#4a4f59', '#6b727f'],
  welcome: ['#1b2b4d', colors.background],
} as const;

/** Returns the colour as 8-digit hex. The default opacity is that of icon badges and pills. */
export function addOpacity(colorName: ColorName, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return colors[colorName] + alpha;
}
