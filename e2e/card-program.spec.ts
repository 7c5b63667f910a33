import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from './support/app';
import { openProfileLink } from './support/profile';
import { YOUTH_DOB } from './support/students';

async function openCardType(page, dob) {
  await openAppAsNewUser(page, { dob });
  await openProfileLink(page, 'Card type');
}

test('the youth card opens the offers list, without the student fares', async ({
  page,
}) => {
  await openCardType(page, YOUTH_DOB);

  await getButton(page, 'Get the youth card').click();
  await getButton(page, 'Browse offers').click();

  await expect(getButton(page, /Ends /).first()).toBeVisible();
  await expect(getButton(page, /^Student fares/)).toBeHidden();
});

test('a user over 30 is not offered the youth card', async ({ page }) => {
  await openCardType(page, '1980-03-14');

  await expect(getButton(page, 'Apply as a student')).toBeVisible();
  await expect(getText(page, /youth/i)).toBeHidden();
});

test('the upgrade prompt of a user over 30 names only the student card', async ({
  page,
}) => {
  await openAppAsNewUser(page, { dob: '1980-03-14' });

  await openTab(page, 'Offers');

  await expect(getButton(page, 'Apply as a student')).toBeVisible();
  await expect(getText(page, /youth|16 to 30/i)).toBeHidden();
});
