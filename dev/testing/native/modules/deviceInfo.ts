import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

stubNativeModule('RNDeviceInfo', () => ({
  ...EVENT_EMITTER_METHODS,
  appVersion: '1.2.3',
  model: 'Test phone',
  getUniqueId: async () => 'device-1',
}));
