import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickerResponse } from 'react-native-image-picker';
import type { FilePickResult, FilePicker, PickedFile } from '../types';

// Sharp enough to read a photographed letter, and small enough to upload while roaming.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
} as const;

interface NativeFile {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

export function buildPickedFile({
  uri,
  name,
  type,
  size,
}: NativeFile): PickedFile {
  const part = {
    uri,
    name: name ?? 'file',
    type: type ?? 'application/octet-stream',
  };
  return {
    uri,
    name: part.name,
    byteCount: size ?? null,
    // React Native's FormData takes `{uri, name, type}` where a browser's takes a Blob.
    formDataPart: part as unknown as Blob,
  };
}

function buildPickResult(file: NativeFile): FilePickResult {
  return { status: 'picked', file: buildPickedFile(file) };
}

function readPhotoResponse({
  assets,
  errorCode,
}: ImagePickerResponse): FilePickResult {
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode ${errorCode}.`);
  }
  const { uri, fileName, type, fileSize } = assets?.[0] ?? {};
  return uri
    ? buildPickResult({ uri, name: fileName, type, size: fileSize })
    : { status: 'cancelled' };
}

/** The picker's own file is temporary, and can be gone by the time that the form is submitted. */
async function copyToCache({ uri, name }: NativeFile): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name ?? 'file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const filePicker: FilePicker = {
  takePhoto: () => launchCamera(PHOTO_OPTIONS).then(readPhotoResponse),

  pickPhoto: () => launchImageLibrary(PHOTO_OPTIONS).then(readPhotoResponse),

  async pickDocument() {
    try {
      const [document] = await pick({ type: [types.pdf, types.images] });
      return buildPickResult({ ...document, uri: await copyToCache(document) });
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
