import { test } from '@playwright/test';
import { getButton, getField, getText, openApp, openTab } from '../support/app';
import { createSplit } from '../support/payments';
import { createRateTarget } from '../support/rateTargets';
import { TYPICAL_USER, captureScreen } from '../support/screenshots';
import { createUser } from '../support/server';
import { createEndedTrip, createTrip } from '../support/trips';

const STALE_RATES = { ageSeconds: 3 * 3600, secondsUntilStale: 0 };
const CLOSING_RATES = { ageSeconds: 20 * 3600, isMarketClosed: true };

/** Changes `rateFreshness` in this page's responses, because tests share the server's rates. */
function overrideRateFreshness(page, overrides) {
  return page.route(
    /\/api\/v1\/(home|rates|trips|account-closure)/,
    async (route) => {
      const response = await route.fetch();
      const json = JSON.parse(await response.text(), (key, value) =>
        key === 'rateFreshness' && value ? { ...value, ...overrides } : value
      );
      await route.fulfill({ response, json });
    }
  );
}

async function captureRateAge(page, name) {
  const caption = getText(page, /rate from/i).last();
  await caption.waitFor();
  await captureScreen(page, `rate-age-${name}`, caption);
}

let user;

test.beforeEach(async () => {
  user = await createUser(TYPICAL_USER);
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('stale rates in balances', async ({ page }) => {
  await createTrip(user);
  await overrideRateFreshness(page, STALE_RATES);
  await openApp(page, user);
  await getButton(page, /^France/).waitFor();
  await captureRateAge(page, 'home');
  await getButton(page, /^France/).click();
  await captureRateAge(page, 'trip');
  await getButton(page, 'Back').click();
  await openTab(page, 'Wallets');
  await captureRateAge(page, 'wallets');
  await getButton(page, /^JPY/).click();
  await getText(page, 'Last 30 days').waitFor();
  await captureRateAge(page, 'wallet-detail');
  await getButton(page, 'Back').click();
  await getButton(page, 'Price check').click();
  await captureRateAge(page, 'price-check');
});

test('stale rates in a wrap-up, targets and closure', async ({ page }) => {
  await createEndedTrip(user);
  await createRateTarget(user);
  await overrideRateFreshness(page, STALE_RATES);
  await openApp(page, user);
  await getButton(page, /^Wrap up/).click();
  await getText(page, 'All settled').waitFor();
  await captureRateAge(page, 'wrap-up');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await getButton(page, /^Target rates/).click();
  await captureRateAge(page, 'targets');
  await getButton(page, 'Back').click();
  await getButton(page, 'Close account').click();
  await captureRateAge(page, 'closure');
});

test('a closed market', async ({ page }) => {
  await overrideRateFreshness(page, CLOSING_RATES);
  await openApp(page, user);
  await captureRateAge(page, 'closed-home');
  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('500');
  await getText(page, 'Rate held for').waitFor();
  await captureRateAge(page, 'closed-swap');
});

test('a closed market in a share payment', async ({ page }) => {
  await createSplit(await createUser(), [user]);
  await overrideRateFreshness(page, CLOSING_RATES);
  await openApp(page, user);
  await getButton(page, /^Dinner in Shibuya/).click();
  await getButton(page, 'Pay ¥9,000').click();
  await getButton(page, /^From JPY wallet/).click();
  await getButton(page, /^AUD/).click();
  await getText(page, 'Rate held for').waitFor();
  await captureRateAge(page, 'closed-share');
});
