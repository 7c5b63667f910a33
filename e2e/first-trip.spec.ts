import { expect, test } from '@playwright/test';
import { getButton, getField, getText } from './support/app';
import { avoidSydneyMidnight } from './support/dates';
import { submitLoad, submitPaymentSheet } from './support/loads';
import { SERVER_URL } from './support/server';
import { signUp } from './support/signUp';

// The other tests reduce motion, which skips the sheets' animations and the receipts' confetti.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a new user signs up, loads, swaps, pays in Paris and earns cash back', async ({
  page,
  browser,
}) => {
  await avoidSydneyMidnight();
  const email = await test.step('sign up', () => signUp(page));

  await test.step('add a card and load AUD 100', async () => {
    await getButton(page, 'Load').click();
    await getButton(page, /^Add a debit card/).click();
    await submitPaymentSheet(page);
    await submitLoad(page, '100');
  });

  await test.step('swap to EUR 50', async () => {
    await getButton(page, 'Swap to another currency').click();
    await getField(page, 'You get').fill('50');
    await getButton(page, 'Confirm').click();
    await getButton(page, 'Done').click();
  });

  await test.step('pay EUR 40 from the dev console', async () => {
    const consolePage = await browser.newPage({
      viewport: { width: 1280, height: 900 },
    });
    await consolePage.goto(
      `${SERVER_URL}/dev/?email=${encodeURIComponent(email)}`
    );
    await getButton(
      consolePage.getByRole('form', { name: 'Chez Margot' }),
      'Pay'
    ).click();
    await consolePage.close();
  });

  await expect(getButton(page, /^Chez Margot/)).toContainText('−€40.00');
  await expect(getButton(page, /^EUR/)).toContainText('€10.00');
  // The amount depends on the day's rate.
  await getText(page, /^\$1\.\d\d cash back this month$/).click();
  await expect(getButton(page, /^Chez Margot Pending/)).toContainText(
    /\+\$1\.\d\d/
  );
});
