export {
  APPEARANCES,
  AppearanceProvider,
  useAppearance,
} from './AppearanceProvider';
export { addOpacity, gradients } from './colors';
export type { ColorName } from './colors';
export { ThemeContext, themes, useTheme } from './themes';
export { fonts, textStyles } from './typography';
export type { TextVariant } from './typography';
