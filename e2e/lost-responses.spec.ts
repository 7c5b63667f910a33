import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from './support/app';
import { dropNextResponse } from './support/offline';
import { openProfileLink } from './support/profile';
import { NEW_PASSWORD } from './support/signIn';

test.describe('after the response to a password change is lost', () => {
  test.beforeEach(async ({ page }) => {
    const user = await openAppAsNewUser(page);
    await openProfileLink(page, 'Security');
    await getButton(page, 'Change password').click();
    await getField(page, 'Current password').fill(user.password);
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await dropNextResponse(page, '/me/password');
    await getButton(page, 'Save').click();
    await getText(page, /can't tell if that went through/).waitFor();
  });

  test('a retry reports the change', async ({ page }) => {
    await getButton(page, 'Save').click();

    await expect(getText(page, /^Password changed/)).toBeVisible();
  });

  test('a retry with another password is reported as not saved', async ({
    page,
  }) => {
    await getField(page, 'New password').fill('gum-tree-lantern-4');
    await getButton(page, 'Save').click();

    await expect(
      getText(page, /^Your earlier attempt went through/)
    ).toBeVisible();
  });
});
