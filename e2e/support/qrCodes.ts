import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes the QR code that `locator` renders, from its pixels, as a camera would. */
export async function decodeQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (qrCode === null) {
    throw new Error(`No QR code could be decoded from ${locator}.`);
  }
  return qrCode.data;
}
