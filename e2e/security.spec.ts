import { expect, test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openAppAsNewUser,
  openTab,
  readStoredTokens,
} from './support/app';
import { getIssuedCard, replaceVirtualCard } from './support/cards';
import {
  issueEmergencyCode,
  openProfileLink,
  signInAfterReset,
} from './support/profile';
import { sendCardEvent } from './support/server';
import { NEW_PASSWORD, signIn } from './support/signIn';

// A separate browser context, which the server sees as another device.
let otherPage;

test.beforeEach(async ({ browser }) => {
  otherPage = await browser.newPage();
  await otherPage.goto('/');
});

test.afterEach(() => otherPage.close());

test('the owner of a stolen phone freezes the account and recovers it', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { balances: { AUD: '500' } });
  await openProfileLink(page, 'Security');
  await getButton(page, /^Emergency code/).click();
  const { code, pageUrl } = await issueEmergencyCode(page, user);

  await test.step('the emergency code signs the stolen phone out', async () => {
    await otherPage.goto(pageUrl);
    await getField(otherPage, 'Emergency code').fill(code);
    await getButton(otherPage, 'Freeze all cards').click();
    await expect(getText(otherPage, 'Your cards are frozen')).toBeVisible();
    await expect(getButton(page, 'Create account')).toBeVisible();
  });

  await test.step('a purchase is declined', async () => {
    expect(await sendCardEvent(user)).toMatchObject({ approved: false });
  });

  await test.step('a reset password signs in on a new device', async () => {
    await signInAfterReset(otherPage, user);
    await expect(getButton(otherPage, /Chez Margot/)).toContainText('Declined');
  });

  await test.step('the replacement card pays', async () => {
    await openTab(otherPage, 'Card');
    await replaceVirtualCard(otherPage, 'I lost my phone');
    await expect(
      otherPage.getByRole('switch', { name: /^Freeze card/ })
    ).not.toBeChecked();
    const card = await getIssuedCard(
      await readStoredTokens(otherPage),
      'virtual'
    );
    expect(await sendCardEvent(card)).toMatchObject({ approved: true });
  });
});

test('a changed password signs the other devices out', async ({ page }) => {
  const user = await openAppAsNewUser(page);
  await signIn(otherPage, user);
  await openProfileLink(page, 'Security');

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();

  await expect(getText(page, /^Signed out/)).toBeVisible();
  await expect(getButton(otherPage, 'Create account')).toBeVisible();
});

test('a removed device is signed out at once', async ({ page }) => {
  const user = await openAppAsNewUser(page);
  await signIn(otherPage, user);
  await openProfileLink(otherPage, 'Security');

  await getButton(otherPage, 'Remove Test phone').click();
  await getButton(otherPage, 'Remove device').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect(getText(otherPage, 'Test phone')).toBeHidden();
});
