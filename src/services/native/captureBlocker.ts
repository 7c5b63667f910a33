import { Platform } from 'react-native';
import { CaptureProtection } from 'react-native-capture-protection';
import { logError } from '../logger';
import type { CaptureBlocker, ErrorReporter } from '../types';

const ANDROID_13_API_LEVEL = 33;
// On iOS this moves the window into a secure text field's layer, which recordings also omit.
// The `record` option's window has no scene, so iOS would not show it.
const PROTECTION_OPTIONS = { screenshot: true };

export function createCaptureBlocker(
  errorReporter: ErrorReporter
): CaptureBlocker {
  // There, MainActivity sets FLAG_SECURE for the app switcher, and `allow` would clear it.
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) {
    return { blockCapture: () => () => {} };
  }

  let blockCount = 0;

  function reportError(error: unknown): void {
    logError(errorReporter, 'blockCapture', error);
  }

  return {
    blockCapture() {
      blockCount += 1;
      CaptureProtection.prevent(PROTECTION_OPTIONS).catch(reportError);
      return () => {
        blockCount -= 1;
        if (blockCount === 0) {
          CaptureProtection.allow(PROTECTION_OPTIONS).catch(reportError);
        }
      };
    },
  };
}
