import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from '../support/app';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import {
  openOffer,
  openOffersAsStudent,
  searchOffers,
} from '../support/students';
import { createTrip } from '../support/trips';

const EXTREME_OFFER = {
  id: 'extreme-offer',
  partner: 'Ubud Hanging Gardens Wellness Resort and Private Villas',
  title: 'A month in a private pool villa with breakfast for IDR 125,000,000',
  description: null,
  category: 'wellbeing',
  audience: 'all',
  imageUrl: '/missing-image.png',
  expiresAt: '2099-09-30',
  isExclusive: true,
  city: 'Kabupaten Gianyar',
  distanceMetres: null,
  usedAt: '2027-01-06T00:00:00Z',
  code: 'CURLEW-STUDENT-WELLNESS-2099',
  url: null,
};

test('offers upgrade prompt', async ({ page }) => {
  await openAppAsNewUser(page);
  await openTab(page, 'Offers');
  await expect(getButton(page, 'Apply as a student')).toBeVisible();
  await captureScreen(page, 'offers-upgrade');
});

test('offers list', async ({ page, context }) => {
  await openOffersAsStudent(page);
  await expect(getButton(page, /Ends /).first()).toBeVisible();
  await page.waitForFunction(
    '[...document.images].every((image) => image.complete)'
  );
  await captureScreen(page, 'offers-list');
  await getButton(page, 'Near me').click();
  await expect(getButton(page, /\d+ km/).first()).toBeVisible();
  await captureScreen(page, 'offers-list-near');
  await searchOffers(page, 'zeppelin');
  await expect(getText(page, 'Nothing nearby')).toBeVisible();
  await captureScreen(page, 'offers-list-near-empty');
  await getButton(page, 'All').click();
  await expect(getText(page, 'No offers match')).toBeVisible();
  await captureScreen(page, 'offers-list-no-match');
  await getButton(page, 'Show all offers').click();
  await page.evaluate("localStorage.deniedPermissions = 'location'");
  await getButton(page, 'Exclusives').click();
  await getButton(page, 'Near me').click();
  await expect(getButton(page, /Ends /).first()).toBeVisible();
  await captureScreen(page, 'offers-list-location-denied');
  await context.setOffline(true);
  await getButton(page, 'All').click();
  await captureScreen(page, 'offers-list-offline');
});

test('offers for a destination', async ({ page, context }) => {
  const user = await openOffersAsStudent(page);
  await createTrip(user, { countries: ['JP'] });
  await page.reload();
  await openTab(page, 'Offers');
  await expect(getButton(page, 'Destination: Japan')).toBeVisible();
  await expect(getButton(page, /Ends /).first()).toBeVisible();
  await captureScreen(page, 'offers-list-trip');
  await getButton(page, /^Destination/).click();
  await expect(getButton(page, /^Sydney/)).toBeVisible();
  await captureScreen(page, 'offers-destination');
  const citySearch = page.getByRole('searchbox', { name: 'Search cities' });
  await citySearch.fill('Atlantis');
  await expect(getText(page, 'No offers there yet')).toBeVisible();
  await captureScreen(page, 'offers-destination-no-match');
  await context.setOffline(true);
  await citySearch.fill('Paris');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'offers-destination-offline');
});

test('my offers', async ({ page, context }) => {
  await openOffersAsStudent(page);
  await getButton(page, 'My offers').click();
  await expect(getText(page, 'No offers saved yet')).toBeVisible();
  await captureScreen(page, 'offers-mine-empty');
  await getButton(page, 'Browse offers').click();
  await context.setOffline(true);
  await searchOffers(page, 'ramen');
  await expect(getText(page, 'Connect to find offers')).toBeVisible();
  await captureScreen(page, 'offers-search-offline-empty');
  await context.setOffline(false);
  await openOffer(page, 'Kumo Ramen');
  await getButton(page, 'Save offer').click();
  await expect(getButton(page, 'Remove from saved')).toBeEnabled();
  await captureScreen(page, 'offers-detail-saved');
  await getButton(page, 'Back').click();
  await openOffer(page, 'Harbour Hostels');
  await getButton(page, 'Mark used').click();
  await expect(getText(page, /^Used on/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openOffer(page, 'Yuzu Onsen');
  await expect(getButton(page, 'Mark used')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'My offers').click();
  await expect(getText(page, 'Recently opened')).toBeVisible();
  await captureScreen(page, 'offers-mine');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await searchOffers(page, 'ramen in tokyo');
  await expect(getText(page, 'Available offline')).toBeVisible();
  await captureScreen(page, 'offers-search-offline');
});

test('offers list without data', async ({ page }) => {
  await stallRequests(page, '/offers');
  await openOffersAsStudent(page);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'offers-list-loading');
  await failRequests(page, '/offers');
  await getButton(page, 'Stays').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'offers-list-error');
});

test('offer detail', async ({ page, context }) => {
  await openOffersAsStudent(page);
  await openOffer(page, 'Harbour Hostels');
  await expect(getButton(page, 'Mark used')).toBeVisible();
  await captureScreen(page, 'offers-detail');
  await getButton(page, 'Back').click();
  await openOffer(page, 'Tern Lounges');
  await getButton(page, 'Go to website').click();
  await captureScreen(page, 'offers-website');
  await context.setOffline(true);
  await captureScreen(page, 'offers-website-error');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'offers-detail-link-offline');
  await context.setOffline(false);
  await getButton(page, 'Back').click();
  await stallRequests(page, '/offers/');
  await openOffer(page, 'Corner Roasters');
  await captureScreen(page, 'offers-detail-loading');
  await getButton(page, 'Back').click();
  await failRequests(page, '/offers/');
  await openOffer(page, 'Kumo Ramen');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'offers-detail-error');
});

test('offers with long text and no image', async ({ page }) => {
  const results = [
    EXTREME_OFFER,
    {
      ...EXTREME_OFFER,
      id: randomUUID(),
      partner: 'Kumo Ramen',
      title: 'Free gyoza',
      category: 'food',
      imageUrl: null,
      city: null,
      usedAt: null,
    },
  ];
  await page.route('**/offers', (route) =>
    route.fulfill({ json: { results, nextCursor: null } })
  );
  await page.route('**/offers/extreme-offer', (route) =>
    route.fulfill({ json: EXTREME_OFFER })
  );
  await openOffersAsStudent(page);
  await getButton(page, /^Kumo Ramen/).waitFor();
  await captureScreen(page, 'offers-list-long-text');
  await getButton(page, /^Ubud/).click();
  await captureScreen(page, 'offers-detail-used-long-text');
  await getButton(page, 'Back').click();
  await getButton(page, /^Kumo Ramen/).click();
  await expect(getButton(page, 'Back to offers')).toBeVisible();
  await captureScreen(page, 'offers-detail-unavailable');
});

test('an empty catalogue', async ({ page }) => {
  await page.route('**/offers', (route) =>
    route.fulfill({ json: { results: [], nextCursor: null } })
  );
  await openOffersAsStudent(page);
  await expect(getText(page, 'No offers right now')).toBeVisible();
  await captureScreen(page, 'offers-list-empty');
});
