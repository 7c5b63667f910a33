import { stubNativeModule } from '../stubs';

interface BlobData {
  blobId: string;
  offset: number;
  size: number;
  type?: string;
}

type BlobPart =
  { type: 'string'; data: string } | { type: 'blob'; data: BlobData };

// React Native keeps a Blob's bytes in native memory, and gives JavaScript only its id.
const bytesByBlobId = new Map<string, Buffer>();

export function storeBlob(bytes: Buffer, type?: string): BlobData {
  const blobId = `blob-${bytesByBlobId.size}`;
  bytesByBlobId.set(blobId, bytes);
  return { blobId, offset: 0, size: bytes.length, type };
}

function readBlob({ blobId, offset, size }: BlobData): Buffer {
  return bytesByBlobId.get(blobId)!.subarray(offset, offset + size);
}

stubNativeModule('BlobModule', () => ({
  getConstants: () => ({ BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null }),
  addNetworkingHandler() {},
  createFromParts(parts: BlobPart[], blobId: string) {
    const buffers = parts.map(({ type, data }) =>
      type === 'string' ? Buffer.from(data) : readBlob(data)
    );
    bytesByBlobId.set(blobId, Buffer.concat(buffers));
  },
  release() {},
}));

stubNativeModule('FileReaderModule', () => ({
  readAsText: async (blob: BlobData) => readBlob(blob).toString(),
  readAsDataURL: async (blob: BlobData) =>
    `data:${blob.type || 'application/octet-stream'};base64,${readBlob(blob).toString('base64')}`,
}));
