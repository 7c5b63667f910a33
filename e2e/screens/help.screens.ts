import { test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from '../support/app';
import { captureReadStates, openProfileLink } from '../support/profile';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('help', async ({ page }) => {
  await openAppAsNewUser(page);
  await openProfileLink(page, 'Help');
  await getButton(page, /^Call us/).waitFor();
  await captureScreen(page, 'help-topics');
  await captureScreen(page, 'help-last-topics', getButton(page, /^Pay in AUD/));
  const searchField = page.getByRole('searchbox', { name: 'Search help' });
  await searchField.fill('atm');
  await getButton(page, 'An ATM kept my card').click();
  await captureScreen(page, 'help-expanded');
  await searchField.fill('insurance');
  await captureScreen(page, 'help-no-match');
  await getButton(page, 'Back').click();

  await captureReadStates(page, 'Fees and limits', '/pricing', 'help-pricing');
  await getText(page, 'Limits').waitFor();
  await captureScreen(page, 'help-pricing');
  await getText(page, /^Daily limits reset/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'help-pricing-limits');
});

test('help with contact details loading and failing', async ({ page }) => {
  await failRequests(page, '/support');
  await openAppAsNewUser(page);
  await openProfileLink(page, 'Help');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'help-contact-error', getButton(page, 'Retry'));
  await stallRequests(page, '/support');
  await getButton(page, 'Retry').click();
  await captureScreen(
    page,
    'help-contact-loading',
    page.getByRole('progressbar')
  );
});
