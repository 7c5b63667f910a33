import { Platform } from 'react-native';
import { hapticsModule } from '../../../dev/testing/native/modules/haptics';
import { hapticPlayer } from './hapticPlayer';

test.each([
  ['keyPress', Platform.OS === 'ios' ? 'selection' : 'keyboardTap'],
  ['success', 'notificationSuccess'],
  ['decline', 'notificationError'],
] as const)("%s plays %s, subject to the phone's settings", (haptic, type) => {
  hapticPlayer.playHaptic(haptic);

  expect(hapticsModule.trigger).toHaveBeenCalledWith(
    type,
    expect.objectContaining({ ignoreAndroidSystemSettings: false })
  );
});

test('a native failure does not reach the caller', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  hapticsModule.trigger.mockImplementation(() => {
    throw new Error('No vibrator.');
  });

  expect(() => hapticPlayer.playHaptic('success')).not.toThrow();
});
