import { getButton, getField } from './app';

export async function confirmWithPassword(page, user) {
  await getField(page, 'Your password').fill(user.password);
  await getButton(page, 'Continue').click();
}
