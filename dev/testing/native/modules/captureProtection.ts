import { Platform } from 'react-native';
import { EVENT_EMITTER_METHODS, stubNativeModule } from '../stubs';

const isIos = Platform.OS === 'ios';
const PREVENT_METHOD_NAME = isIos ? 'preventScreenshot' : 'prevent';
const ALLOW_METHOD_NAME = isIos ? 'allowScreenshot' : 'allow';

const nativeModule = stubNativeModule(
  'CaptureProtection',
  (): Record<string, () => unknown> => ({
    ...EVENT_EMITTER_METHODS,
    [PREVENT_METHOD_NAME]: async () => true,
    [ALLOW_METHOD_NAME]: async () => true,
  })
);

/** The current platform's two methods, under common names. */
export const captureProtectionModule = {
  prevent: nativeModule[PREVENT_METHOD_NAME]!,
  allow: nativeModule[ALLOW_METHOD_NAME]!,
};
