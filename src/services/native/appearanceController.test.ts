import { appearanceModule } from '../../../dev/testing/native/modules/appearance';
import { appearanceController } from './appearanceController';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)(
  'the %s appearance sets the native colour scheme to %s',
  (appearance, colorScheme) => {
    appearanceController.applyAppearance(appearance);

    expect(appearanceModule.setColorScheme).toHaveBeenCalledWith(colorScheme);
  }
);
