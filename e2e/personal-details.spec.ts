import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from './support/app';
import { confirmWithPassword } from './support/stepUp';
import { openProfileLink } from './support/profile';
import { enterSentCode } from './support/signIn';

async function openContactForm(page, rowName) {
  const user = await openAppAsNewUser(page);
  await openProfileLink(page, 'Personal details');
  await getButton(page, rowName).click();
  return user;
}

test("Home's prompt confirms the mobile with a texted code", async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { isMobileConfirmed: false });
  const prompt = getButton(page, /^Confirm your mobile/);

  await prompt.click();
  await enterSentCode(page, user.mobile, () =>
    getButton(page, 'Text me a code').click()
  );

  await expect(getText(page, 'Hi, Mia')).toBeVisible();
  await expect(prompt).toBeHidden();
});

test('the email changes after step-up and a code to the new address', async ({
  page,
}) => {
  const user = await openContactForm(page, /Email$/);
  const newEmail = `new-${user.email}`;

  await getField(page, 'New email').fill(newEmail);
  await getButton(page, 'Send code').click();
  await enterSentCode(page, newEmail, () => confirmWithPassword(page, user));

  await expect(getButton(page, /Email$/)).toContainText(newEmail);
});

test('the mobile changes after step-up and a code to the new number', async ({
  page,
}) => {
  const user = await openContactForm(page, /Mobile$/);

  await getField(page, 'New mobile').fill('0491579455');
  await getButton(page, 'Send code').click();
  await enterSentCode(page, '+61491579455', () =>
    confirmWithPassword(page, user)
  );

  await expect(getButton(page, /Mobile$/)).toContainText('0491 579 455');
});

test('the address changes after step-up', async ({ page }) => {
  const user = await openContactForm(page, /Home address$/);

  await getField(page, 'Street address').fill('8 Banksia Lane');
  await getButton(page, 'Save').click();
  await confirmWithPassword(page, user);

  await expect(
    getText(page, '8 Banksia Lane, Brunswick VIC 3056')
  ).toBeVisible();
});
