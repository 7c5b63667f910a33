import { expect, test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openApp,
  openAppAsNewUser,
} from './support/app';
import { addParticipants, createSplit, sendRequests } from './support/payments';
import { callApi, createUser, payWithCard } from './support/server';
import { confirmWithPassword } from './support/stepUp';
import { swapOnOtherDevice } from './support/swaps';

const INVITED_MOBILES = ['0491 570 313', '0491 570 737'];

function listVisibleTexts(page, text) {
  return page.getByText(text).filter({ visible: true });
}

test.describe('creating a split of AUD 90 between three people', () => {
  test.beforeEach(async ({ page }) => {
    await openAppAsNewUser(page);
    await getButton(page, 'Split').click();
    await getButton(page, 'New split').click();
    await getField(page, 'Bill total').fill('90');
    await getField(page, "What's it for?").fill('Fish and chips');
    await addParticipants(page, INVITED_MOBILES);
  });

  test('acceptance 8: each equal share is 30.00', async ({ page }) => {
    await sendRequests(page);

    await expect(getText(page, '3 people · split equally')).toBeVisible();
    await expect(listVisibleTexts(page, /^\$30\.00($| ·)/)).toHaveCount(3);
  });

  test('acceptance 8: custom shares of 30, 30 and 20 are rejected', async ({
    page,
  }) => {
    await getButton(page, 'Custom').click();
    await getField(page, 'Share for 0491 570 737').fill('20');

    await getButton(page, 'Review').click();

    await expect(getText(page, 'Shares must equal total')).toBeVisible();
  });

  test('Review scrolls to an empty share that is off screen', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await getButton(page, 'Custom').click();
    await getField(page, 'Share for You').fill('60');
    await getField(page, 'Share for 0491 570 737').fill('');
    await getField(page, 'Bill total').click();
    await expect(getField(page, 'Share for 0491 570 737')).not.toBeInViewport();

    await getButton(page, 'Review').click();

    await expect(getText(page, 'Enter an amount')).toBeInViewport();
  });

  test('custom shares that add up are requested', async ({ page }) => {
    await getButton(page, 'Custom').click();
    await getField(page, 'Share for You').fill('40');
    await getField(page, 'Share for 0491 570 737').fill('20');

    await sendRequests(page);

    await expect(getText(page, '$50.00 to go')).toBeVisible();
  });

  test('an owner who leaves themselves out is owed the whole total', async ({
    page,
  }) => {
    await getButton(page, 'Leave me out').click();

    await sendRequests(page);

    await expect(getText(page, '$90.00 to go')).toBeVisible();
  });
});

test.describe('an address book of 2,000 contacts', () => {
  const contacts = Array.from({ length: 2_000 }, (_, index) => ({
    id: String(index),
    name: `Contact ${index}`,
    phoneNumbers: [`0491${570_000 + index}`],
  }));

  test.beforeEach(async ({ page }) => {
    await openAppAsNewUser(page);
    await page.evaluate(
      (json) => localStorage.setItem('contacts', json),
      JSON.stringify(contacts)
    );
    await getButton(page, 'Split').click();
    await getButton(page, 'New split').click();
    await getButton(page, 'Add people').click();
    await getButton(page, /^Choose from contacts/).click();
    await expect(getText(page, 'Contact 0')).toBeVisible();
  });

  test('renders only the rows near the viewport', async ({ page }) => {
    expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
  });

  test('finds its last contact by search', async ({ page }) => {
    await page.getByRole('searchbox').fill('contact 1999');

    await expect(getText(page, 'Contact 1999')).toBeVisible();
  });
});

test('"Split this" fills in a split from a card purchase', async ({ page }) => {
  const owner = await createUser({ balances: { EUR: '100' } });
  await payWithCard(owner);
  await openApp(page, owner);
  await getButton(page, /^Chez Margot/).click();

  await getButton(page, /^Split this/).click();
  await addParticipants(page, [INVITED_MOBILES[0]]);
  await sendRequests(page);

  await expect(getText(page, '€20.00 to go')).toBeVisible();
  await expect(getButton(page, 'View the purchase')).toBeVisible();
});

test.describe('a split of ¥18,000 between two users', () => {
  let owner;
  let participant;
  let split;

  test.beforeEach(async () => {
    owner = await createUser({ legalName: 'Mia Tran' });
    participant = await createUser({
      legalName: "Jack O'Brien",
      balances: { AUD: '500', JPY: '10000' },
    });
    split = await createSplit(owner, [participant]);
  });

  async function openAsOwner(page) {
    await openApp(page, owner);
    await getButton(page, 'Split').click();
    await getButton(page, /^Dinner in Shibuya/).click();
  }

  async function openAsParticipant(page) {
    await openApp(page, participant);
    await getButton(page, /^Dinner in Shibuya/).click();
  }

  test("paying a share changes the owner's open screen", async ({
    page,
    browser,
  }) => {
    await openAsOwner(page);
    await expect(getButton(page, /^Jack O\./)).toContainText('Requested');
    const participantPage = await browser.newPage();
    await openAsParticipant(participantPage);

    await getButton(participantPage, 'Pay ¥9,000').click();
    await getButton(participantPage, 'Confirm and pay ¥9,000').click();
    await confirmWithPassword(participantPage, participant);

    await expect(getButton(page, /^Jack O\./)).toContainText('Paid');
    await participantPage.close();
  });

  test('paying from another wallet leaves the yen untouched', async ({
    page,
  }) => {
    await openAsParticipant(page);
    await getButton(page, 'Pay ¥9,000').click();
    await getButton(page, /^From JPY wallet/).click();
    await getButton(page, /^AUD/).click();

    await getButton(page, /^Confirm and pay \$/).click();
    await confirmWithPassword(page, participant);

    await expect(getText(page, 'Paid to Mia T.')).toBeVisible();
    expect(await callApi(participant, 'GET', '/wallets')).toContainEqual(
      expect.objectContaining({ currency: 'JPY', balance: '10000' })
    );
  });

  test('a quote that another device expired must be refreshed', async ({
    page,
  }) => {
    await openAsParticipant(page);
    await getButton(page, 'Pay ¥9,000').click();
    await getButton(page, /^From JPY wallet/).click();
    await getButton(page, /^AUD/).click();
    await getText(page, 'Rate held for').waitFor();
    await swapOnOtherDevice(participant);

    await getButton(page, /^Confirm and pay \$/).click();

    await expect(getButton(page, 'Refresh rate')).toBeVisible();
  });

  test('a participant can decline', async ({ page }) => {
    await openAsParticipant(page);

    await getButton(page, 'Decline').click();
    await getButton(page, 'Decline request').click();

    await expect(getText(page, 'Declined')).toBeVisible();
  });

  test('after a reminder the owner is told when they can send another', async ({
    page,
  }) => {
    await openAsOwner(page);

    await getButton(page, 'Remind Jack O.').click();

    await expect(getText(page, /^You can remind again after/)).toBeVisible();
  });

  test('the owner can cancel a share', async ({ page }) => {
    await openAsOwner(page);

    await getButton(page, /^Jack O\./).click();
    await getButton(page, 'Cancel this request').click();

    await expect(getText(page, 'Cancelled')).toBeVisible();
  });

  test("cancelling the split withdraws the participant's request", async ({
    page,
  }) => {
    await openAsOwner(page);

    await getButton(page, 'Cancel split').click();
    await getButton(page, 'Cancel open requests').click();

    await expect(getText(page, 'Split cancelled')).toBeVisible();
    expect(await callApi(participant, 'GET', '/splits/summary')).toMatchObject({
      openRequestCount: 0,
    });
  });

  test('a link that launches the app opens the split above Home', async ({
    page,
  }) => {
    await openApp(page, participant);

    await page.goto(`/splits/${split.id}`);

    await expect(getButton(page, 'Pay ¥9,000')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getText(page, 'Hi, Jack')).toBeVisible();
  });
});
