import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

export const netInfoModule = stubNativeModule('RNCNetInfo', () => ({
  ...EVENT_EMITTER_METHODS,
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
}));
