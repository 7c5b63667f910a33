import { stubNativeModule } from '../stubs';

export const hapticsModule = stubNativeModule('RNHapticFeedback', () => ({
  trigger() {},
}));
