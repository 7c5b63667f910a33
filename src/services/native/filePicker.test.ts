import { hangForever, settlePromise } from '../../../dev/testing/native';
import {
  documentPickerModule,
  imagePickerModule,
} from '../../../dev/testing/native/modules/pickers';
import { filePicker } from './filePicker';

const DOCUMENT = {
  uri: 'content://downloads/7',
  name: 'letter.pdf',
  type: 'application/pdf',
  nativeType: 'application/pdf',
  size: 900,
};

function respondFromCamera(response: object): void {
  imagePickerModule.launchCamera.mockImplementation((_, callback) =>
    callback(response)
  );
}

test.each(['takePhoto', 'pickPhoto', 'pickDocument'] as const)(
  'a cancelled %s is not an error',
  async (methodName) => {
    expect(await filePicker[methodName]()).toEqual({ status: 'cancelled' });
  }
);

test('a photo becomes a form part with its name and type', async () => {
  const uri = 'file:///tmp/1.jpg';
  respondFromCamera({
    assets: [{ uri, fileName: '1.jpg', type: 'image/jpeg', fileSize: 500 }],
  });

  expect(await filePicker.takePhoto()).toMatchObject({
    file: {
      byteCount: 500,
      formDataPart: { uri, name: '1.jpg', type: 'image/jpeg' },
    },
  });
});

test('a camera failure rejects', async () => {
  respondFromCamera({ errorCode: 'camera_unavailable' });

  await expect(filePicker.takePhoto()).rejects.toThrow('camera_unavailable');
});

test("a document is read from the app's own copy", async () => {
  const localUri = 'file:///cache/1/letter.pdf';
  documentPickerModule.pick.mockResolvedValue([DOCUMENT]);
  documentPickerModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri },
  ]);

  expect(await filePicker.pickDocument()).toMatchObject({
    file: { uri: localUri, name: 'letter.pdf' },
  });
});

test('a document that cannot be copied rejects', async () => {
  documentPickerModule.pick.mockResolvedValue([DOCUMENT]);
  documentPickerModule.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left.' },
  ]);

  await expect(filePicker.pickDocument()).rejects.toThrow('No space left.');
});

test('an open picker does not time out', async () => {
  documentPickerModule.pick.mockImplementation(hangForever);

  await expect(
    settlePromise(filePicker.pickDocument(), 600_000)
  ).rejects.toThrow('pending');
});
