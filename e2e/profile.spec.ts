import { expect, test } from '@playwright/test';
import { getButton, openAppAsNewUser } from './support/app';
import { callApi } from './support/server';
import { signOut } from './support/signIn';

test('signing out ends the login on the server', async ({ page }) => {
  const user = await openAppAsNewUser(page);

  await Promise.all([page.waitForResponse('**/auth/signout'), signOut(page)]);

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect(callApi(user, 'GET', '/me')).rejects.toThrow('returned 401');
});
