import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

export const clipboardModule = stubNativeModule('RNCClipboard', () => ({
  ...EVENT_EMITTER_METHODS,
  setString() {},
  setSensitiveString() {},
}));
