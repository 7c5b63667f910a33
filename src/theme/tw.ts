import { create } from 'twrnc';
import { colors } from './colors';

export const tw = create({
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { card: '20px', control: '12px' } },
  },
});
