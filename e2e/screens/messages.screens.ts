import { test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import {
  openBackOffice,
  openQueuedCase,
  respondToCase,
} from '../support/backOffice';
import { attachToMessage, sendMessage } from '../support/messages';
import { captureReadStates, openProfileLink } from '../support/profile';
import {
  captureBackOffice,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi } from '../support/server';
import { DOCUMENT_FILE, PHOTO_FILE } from '../support/students';

const QUESTION =
  'I checked out of Sakura Ryokan on Monday and paid in full, but the deposit is still on hold.';

test('thread', async ({ page, context }) => {
  const user = await openAppAsNewUser(page);
  await openProfileLink(page, 'Messages');
  await getText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'messages-empty');
  await getButton(page, 'New message').click();
  await getButton(page, 'A payment or ATM').click();
  await captureScreen(page, 'messages-new');
  await attachToMessage(page, { ...PHOTO_FILE, name: 'IMG_2041.png' });
  await attachToMessage(page, { ...DOCUMENT_FILE, name: 'Final bill.pdf' });
  await getField(page, 'Message').fill(QUESTION);
  await getButton(page, 'Attach a file').click();
  await captureScreen(page, 'messages-new-attachments');
  await getButton(page, 'Send message').click();
  await getButton(page, 'Open IMG_2041.jpg').click();
  await page.getByRole('img', { name: 'IMG_2041.jpg' }).waitFor();
  await captureScreen(page, 'messages-photo');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  const backOfficePage = await openBackOffice(context);
  await openQueuedCase(backOfficePage, user);
  await callApi(user, 'POST', '/support-cases', {
    topic: 'account',
    text: 'My surname is spelt wrong.',
  });
  await respondToCase(
    backOfficePage,
    "Thanks for the bill. We've released the hold, so the money is back in your wallet."
  );
  await captureBackOffice(backOfficePage, 'case');
  await getText(page, '1 new').waitFor();
  await captureScreen(page, 'messages-list');
  await getButton(page, /^A payment or ATM/).click();
  await getText(page, /^Curlew support ·/).waitFor();
  await captureScreen(page, 'messages-thread');
  await context.setOffline(true);
  await getField(page, 'Message').fill('Got it, thanks!');
  await captureScreen(page, 'messages-thread-offline');
});

test('loading and failing', async ({ page }) => {
  const user = await openAppAsNewUser(page);
  await callApi(user, 'POST', '/support-cases', {
    topic: 'card',
    text: QUESTION,
  });
  await captureReadStates(page, 'Messages', '/support-cases', 'messages-list');
  await stallRequests(page, '/support-cases/');
  await getButton(page, /^My card/).click();
  await captureScreen(page, 'messages-thread-loading');
  await page.unrouteAll();
  await page.reload();
  await openProfileLink(page, 'Messages');
  await getButton(page, /^My card/).click();
  await getField(page, 'Message').waitFor();
  await failRequests(page, '/support-cases/');
  await sendMessage(page, 'Any news?');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'messages-send-failed');
});
