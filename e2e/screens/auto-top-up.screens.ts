import { expect, test } from '@playwright/test';
import { getButton, getField, getText } from '../support/app';
import { openConnectedApp } from '../support/liveUpdates';
import { CARD_NUMBERS, addFundingCard } from '../support/loads';
import { captureReadStates, openProfileLink } from '../support/profile';
import { captureScreen } from '../support/screenshots';
import {
  LOW_BALANCE_USER,
  agreeToTerms,
  setAutoTopUp,
  spendAud,
} from '../support/topUps';

test('auto top-up setup and the low balance alert', async ({ page }) => {
  const user = await openConnectedApp(page, LOW_BALANCE_USER);
  await captureReadStates(page, 'Auto top-up', '/low-balance-rule', 'top-up');
  await expect(getButton(page, 'Set up auto top-up')).toBeVisible();
  await captureScreen(page, 'top-up-off');

  await page.getByRole('switch', { name: /Low balance alert/ }).click();
  await captureScreen(page, 'top-up-alert-form');
  await getButton(page, 'Save alert').click();
  await expect(getText(page, 'Below $50')).toBeVisible();
  await captureScreen(page, 'top-up-alert');

  await getButton(page, 'Set up auto top-up').click();
  await expect(getText(page, /^You agree that/)).toBeVisible();
  await captureScreen(page, 'top-up-form');
  await getField(page, 'When AUD falls below ($)').fill('4999.99');
  await getButton(page, 'Agree and turn on').click();
  await expect(getText(page, /one top-up is enough/)).toBeVisible();
  await captureScreen(page, 'top-up-form-error');
  await getField(page, 'When AUD falls below ($)').fill('50');
  await agreeToTerms(page, user);
  await expect(getText(page, 'Auto top-up is on')).toBeVisible();
  await captureScreen(page, 'top-up-on');
});

test('auto top-up at a cap, paused and pending', async ({ page, context }) => {
  const user = await openConnectedApp(page, LOW_BALANCE_USER);
  await setAutoTopUp(user);
  await getButton(page, /^AUD/).click();
  await expect(getText(page, '$200 when below $50')).toBeVisible();
  await captureScreen(page, 'top-up-wallet');
  await getButton(page, 'Back').click();

  await openProfileLink(page, 'Auto top-up');
  await spendAud(user, '60.00');
  await expect(getText(page, 'No more top-ups for now')).toBeVisible();
  await captureScreen(page, 'top-up-capped');

  const challengedCard = await addFundingCard(user, CARD_NUMBERS.challenged);
  await setAutoTopUp(user, {
    fundingCardId: challengedCard.id,
    dailyMax: '600',
  });
  await spendAud(user, '200.00');
  await expect(getButton(page, 'Review and resume')).toBeVisible();
  await captureScreen(page, 'top-up-paused');

  const slowCard = await addFundingCard(user, CARD_NUMBERS.timeoutAfterCharge);
  await setAutoTopUp(user, { fundingCardId: slowCard.id, dailyMax: '600' });
  await spendAud(user, '1.00');
  await expect(getText(page, /^We're waiting to hear/)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'top-up-pending-offline');
});
