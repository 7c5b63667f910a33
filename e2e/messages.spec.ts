import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from './support/app';
import {
  closeCase,
  openBackOffice,
  openQueuedCase,
  respondToCase,
} from './support/backOffice';
import { attachToMessage, sendMessage } from './support/messages';
import { dropNextResponse } from './support/offline';
import { openProfileLink } from './support/profile';
import { callApi } from './support/server';
import { DOCUMENT_FILE } from './support/students';

async function openNewMessage(page) {
  const user = await openAppAsNewUser(page);
  await openProfileLink(page, 'Help');
  await getButton(page, /^Message us/).click();
  return user;
}

test('a message goes through the back office and back', async ({
  page,
  context,
}) => {
  const backOfficePage = await openBackOffice(context);
  const user = await openNewMessage(page);
  await attachToMessage(page, DOCUMENT_FILE);
  await sendMessage(page, 'Is this the right document?');

  await test.step('the attachment opens', async () => {
    const download = page.waitForEvent('download');
    await getButton(page, `Open ${DOCUMENT_FILE.name}`).click();
    expect((await download).suggestedFilename()).toBe(DOCUMENT_FILE.name);
  });

  await test.step('the response arrives in the open thread', async () => {
    await openQueuedCase(backOfficePage, user);
    await respondToCase(backOfficePage, 'Yes, thank you.');
    await expect(getText(page, /^Curlew support ·/)).toBeVisible();
  });

  await test.step('the thread shows the closure', async () => {
    await closeCase(backOfficePage);
    await expect(getText(page, 'Closed')).toBeVisible();
  });
});

test('a message sent again after a lost response opens one case', async ({
  page,
}) => {
  const user = await openNewMessage(page);
  await dropNextResponse(page, '/support-cases');
  await sendMessage(page, 'An ATM kept my card.');
  await page.getByRole('alert').waitFor();

  await getButton(page, 'Send message').click();
  await getText(page, 'Waiting for us').waitFor();

  expect((await callApi(user, 'GET', '/support-cases')).results).toHaveLength(
    1
  );
});
