import { getButton, getField } from './app';
import { attachFile } from './students';

export async function attachToMessage(page, file) {
  await getButton(page, 'Attach a file').click();
  await attachFile(page, 'Attach a file: Files', file);
}

export async function sendMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send message').click();
}
