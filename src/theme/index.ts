export { addOpacity, colors, gradients } from './colors';
export type { ColorName } from './colors';
export { tw } from './tw';
export { fonts, textStyles } from './typography';
export type { TextVariant } from './typography';
