import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

export const appearanceModule = stubNativeModule('Appearance', () => ({
  ...EVENT_EMITTER_METHODS,
  getColorScheme: () => 'dark',
  setColorScheme() {},
}));
