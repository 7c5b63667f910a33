import type { TextStyle } from 'react-native';

/** PostScript names. Android selects a weight by file, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textStyles = {
  amount: { fontFamily: fonts.bold, fontSize: 48, letterSpacing: -1 },
  title: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  section: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
