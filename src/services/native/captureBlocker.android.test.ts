import { Platform } from 'react-native';
import { captureProtectionModule } from '../../../dev/testing/native/modules/captureProtection';
import { createCaptureBlocker } from './captureBlocker';

test("before Android 13, removing a block keeps the activity's secure flag", () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
  const removeBlock = createCaptureBlocker({
    sendReport: jest.fn(),
    flushReports: jest.fn(),
  }).blockCapture();

  removeBlock();

  expect(captureProtectionModule.allow).not.toHaveBeenCalled();
});
