import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openTab } from './support/app';
import {
  INVALIDATED_KEY_TITLE,
  enrolNewFace,
  openAppWithBiometrics,
} from './support/signIn';

test('after a new face, the password unlocks and enrols a key that passes step-up', async ({
  page,
}) => {
  const user = await openAppWithBiometrics(page, { hasAppLock: true });
  await enrolNewFace(page);
  await page.reload();
  await expect(getText(page, INVALIDATED_KEY_TITLE)).toBeVisible();

  await page.getByRole('switch', { name: 'Turn Face ID back on' }).click();
  await getField(page, 'Your password').fill(user.password);
  const enrolment = page.waitForResponse('**/me/biometric-key');
  await getButton(page, 'Unlock').click();
  await enrolment;
  await openTab(page, 'Card');
  await getButton(page, /^Show details/).click();

  await expect(getButton(page, 'Hide card details')).toBeVisible();
});
