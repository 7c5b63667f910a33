import { i18n } from '../i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? i18n.t('files.kilobytes', {
        size: Math.ceil(byteCount / BYTES_PER_KILOBYTE),
      })
    : i18n.t('files.megabytes', {
        size: Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1)),
      });
}

export function readAsDataUri(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}
