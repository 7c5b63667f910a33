import { Appearance } from 'react-native';
import type { AppearanceController } from '../types';

export const appearanceController: AppearanceController = {
  applyAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    );
  },
};
