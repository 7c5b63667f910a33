import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from './support/app';
import {
  openOffer,
  openOffersAsStudent,
  searchOffers,
} from './support/students';

function getOfferRows(page) {
  return getButton(page, /Ends /);
}

test('acceptance 9: a standard card gets the upgrade prompt and no offer list', async ({
  page,
}) => {
  await openAppAsNewUser(page);

  await openTab(page, 'Offers');

  await expect(getButton(page, 'Apply as a student')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(getOfferRows(page)).toHaveCount(0);
});

test('search ignores case and accents', async ({ page }) => {
  await openOffersAsStudent(page);

  await searchOffers(page, 'CAFE lumiere');

  await expect(getOfferRows(page)).toHaveText([/^Café Lumière/]);
});

test('a search finds offers by their kind and country', async ({ page }) => {
  await openOffersAsStudent(page);

  await searchOffers(page, 'hotels in japan');

  await expect(getOfferRows(page)).toHaveText([/^Tsuki Capsules/]);
});

test('Flights starts with the student fare', async ({ page }) => {
  await openOffersAsStudent(page);

  await getButton(page, 'Flights').click();

  await expect(getOfferRows(page).first()).toContainText('15% off flights');
});

test('For you starts with the offers of a chosen city', async ({ page }) => {
  await openOffersAsStudent(page);

  await getButton(page, /^Destination/).click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('portugal');
  await getButton(page, /^Lisbon/).click();

  await expect(getOfferRows(page).first()).toContainText('Casa Azulejo');
});

test('a category combines with Exclusives', async ({ page }) => {
  await openOffersAsStudent(page);

  await getButton(page, 'Exclusives').click();
  await getButton(page, 'Food').click();

  await expect(getOfferRows(page)).toHaveText([/^La Cigüeña Tapas/]);
});

test('Near me lists nearby offers with their distance', async ({ page }) => {
  await openOffersAsStudent(page);
  await getButton(page, 'Stays').click();

  await getButton(page, 'Near me').click();

  await expect(getOfferRows(page)).toHaveText([/^Harbour Hostels.*\d+ km/]);
});

test('the flight banner leads to a code that can be copied', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openOffersAsStudent(page);
  await getButton(page, /^Student fares/).click();

  await getButton(page, /^Copy code/).click();

  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    'STUDENT15'
  );
});

test('an offer that is marked used shows as used in the list', async ({
  page,
}) => {
  await openOffersAsStudent(page);
  await openOffer(page, 'Harbour Hostels');

  await getButton(page, 'Mark used').click();
  await expect(getText(page, /^Used on/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Harbour Hostels/)).toContainText('Used');
});

test('Undo marks a used offer as not used', async ({ page }) => {
  await openOffersAsStudent(page);
  await openOffer(page, 'Harbour Hostels');
  await getButton(page, 'Mark used').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Mark used')).toBeVisible();
});
