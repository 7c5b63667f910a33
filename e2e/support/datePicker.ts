import { getButton, getField } from './app';

export async function pickDate(page, label, date) {
  await getButton(page, new RegExp(`^${label}`)).click();
  await getField(page, 'Date (YYYY-MM-DD)').fill(date);
  await getButton(page, 'Set date').click();
}
