import { PNG } from 'pngjs';
import { getButton, getField, getText } from './app';
import { attachFile } from './students';

export const RECEIPT_FILE = {
  name: 'IMG_2041.png',
  mimeType: 'image/png',
  buffer: drawReceiptPng(),
};

/** Draws grey lines of uneven length on white. */
function drawReceiptPng() {
  const image = new PNG({ width: 300, height: 400 });
  image.data.fill(255);
  for (let y = 40; y < 360; y += 1) {
    const lineLength = 120 + ((Math.floor(y / 40) * 70) % 130);
    for (let x = 30; y % 40 < 12 && x < 30 + lineLength; x += 1) {
      const offset = (y * image.width + x) * 4;
      image.data.fill(90, offset, offset + 3);
    }
  }
  return PNG.sync.write(image);
}

/** Saves a note with the Work tag, from the detail of a transaction or an expense. */
export async function addWorkNote(page, note) {
  await getButton(page, 'Note').click();
  await getField(page, 'Your note').fill(note);
  await page.getByRole('switch', { name: /^Work expense/ }).click();
  await getButton(page, 'Save').click();
}

/** Uploads `file` on the Receipts screen. */
export async function addReceipt(page, file = RECEIPT_FILE) {
  const response = page.waitForResponse(/\/receipt-files$/);
  await attachFile(page, 'Add a receipt: Files', file);
  await response;
  await getText(page, 'Uploading…').waitFor({ state: 'hidden' });
}

/** Fills in a new expense of the open group, with a receipt. */
export async function fillExpenseWithReceipt(page) {
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill('24');
  await getField(page, "What's it for?").fill('Taxi');
  await getButton(page, 'Add a receipt').click();
  await attachFile(page, 'Photos', RECEIPT_FILE);
}
