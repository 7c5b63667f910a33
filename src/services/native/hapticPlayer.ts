import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { HapticPlayer } from '../types';

const FEEDBACK_TYPES = {
  keyPress: Platform.OS === 'ios' ? 'selection' : 'keyboardTap',
  success: 'notificationSuccess',
  decline: 'notificationError',
} as const;

// By default the library follows the phone's settings, and it catches native errors.
export const hapticPlayer: HapticPlayer = {
  playHaptic: (haptic) => trigger(FEEDBACK_TYPES[haptic]),
};
