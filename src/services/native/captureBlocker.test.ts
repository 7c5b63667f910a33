import { buildNativeError, hangForever } from '../../../dev/testing/native';
import { captureProtectionModule } from '../../../dev/testing/native/modules/captureProtection';
import { createCaptureBlocker } from './captureBlocker';

function createBlocker(sendReport = jest.fn()) {
  return createCaptureBlocker({ sendReport, flushReports: async () => {} });
}

test('a block prevents capture', () => {
  createBlocker().blockCapture();

  expect(captureProtectionModule.prevent).toHaveBeenCalled();
});

test('capture stays prevented while another block remains', () => {
  const { blockCapture } = createBlocker();
  blockCapture();
  const removeBlock = blockCapture();

  removeBlock();

  expect(captureProtectionModule.allow).not.toHaveBeenCalled();
});

test('removing the last block allows capture, although the block never responded', () => {
  captureProtectionModule.prevent.mockImplementation(hangForever);
  const removeBlock = createBlocker().blockCapture();

  removeBlock();

  expect(captureProtectionModule.allow).toHaveBeenCalled();
});

test('a failed block is reported', async () => {
  const sendReport = jest.fn();
  captureProtectionModule.prevent.mockImplementation(() =>
    Promise.reject(buildNativeError('prevent'))
  );

  createBlocker(sendReport).blockCapture();
  await jest.advanceTimersByTimeAsync(0);

  expect(sendReport).toHaveBeenCalledWith(
    expect.objectContaining({ operation: 'blockCapture' })
  );
});
