import { buildNativeError, stubNativeModule } from '../stubs';

function cancelImagePicker(
  _options: object,
  callback: (response: object) => void
): void {
  callback({ didCancel: true });
}

// By default, the user cancels each picker.
export const imagePickerModule = stubNativeModule('ImagePicker', () => ({
  launchCamera: cancelImagePicker,
  launchImageLibrary: cancelImagePicker,
}));

export const documentPickerModule = stubNativeModule(
  'RNDocumentPicker',
  () => ({
    pick: (): Promise<object[]> =>
      Promise.reject(buildNativeError('OPERATION_CANCELED')),
    keepLocalCopy: async (): Promise<object[]> => [],
  })
);
