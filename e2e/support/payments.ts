import { expect } from '@playwright/test';
import { getButton, getField } from './app';
import {
  callApi,
  callServer,
  createUser,
  payWithCard,
  readInbox,
} from './server';

/** The server's fake bank returns every payout to this account. */
export const CLOSED_ACCOUNT_NUMBER = '99990001';
export const BANK_PAYEE = {
  kind: 'bank',
  name: 'Harbour Hostel',
  bsb: '062000',
  accountNumber: '12345678',
};

/** Passes `text` to the scanner's stand-in, as if the camera had read it. */
export async function scanCode(page, text) {
  await getField(page, 'Code contents').fill(text);
  await getButton(page, 'Simulate scan').click();
}

export async function chooseRecipient(page, mobile) {
  await page.getByRole('searchbox').fill(mobile);
  await getButton(page, /^Send to/).click();
}

export async function fillBankAccount(page, accountName = BANK_PAYEE.name) {
  await getField(page, 'Account name').fill(accountName);
  await getField(page, 'BSB').fill(BANK_PAYEE.bsb);
  await getField(page, 'Account number').fill(BANK_PAYEE.accountNumber);
}

/** Selects `mobile` in the open sheet of people. */
export async function selectPerson(page, mobile) {
  await page.getByRole('searchbox').fill(mobile);
  await page.getByRole('checkbox').click();
}

/** Adds each of `mobiles` to the split that is being created. */
export async function addParticipants(page, mobiles) {
  await getButton(page, 'Add people').click();
  for (const mobile of mobiles) {
    await selectPerson(page, mobile);
  }
  await getButton(page, 'Done').click();
}

export function sendMoney(sender, recipient) {
  return callApi(sender, 'POST', '/sends', {
    mobile: recipient.mobile,
    currency: 'AUD',
    amount: '20.00',
    stepUpProof: { password: sender.password },
  });
}

/** Creates a user with BANK_PAYEE, and AUD 4,000 from a card that was added just now. */
export async function createUserWithNewCardLoad() {
  const user = await createUser();
  const { fundingCardId } = user;
  await callApi(user, 'POST', '/loads', { amount: '4000', fundingCardId });
  await callApi(user, 'POST', '/payees', BANK_PAYEE);
  return user;
}

export async function reviewBankPayout(page, amountText) {
  await getButton(page, 'Send').click();
  await getButton(page, /^Harbour Hostel/).click();
  await getField(page, 'You send').fill(amountText);
  await getButton(page, 'Review').click();
}

/** Closes the account of `user` with a payout that is returned, and returns the link mailed then. */
export async function closeWithReturnedPayout(user) {
  await callApi(user, 'POST', '/account-closure', {
    bankDetails: {
      accountName: 'Mia Tran',
      bsb: '062000',
      accountNumber: CLOSED_ACCOUNT_NUMBER,
    },
    stepUpProof: { password: user.password },
  });
  const findLink = async () => {
    await callServer('POST', `/dev/users/${user.id}/payouts/sync`);
    const [mail] = await readInbox(user.email);
    return mail?.body.match(/http\S+\/bank-details\/\S+/)?.[0];
  };
  await expect.poll(findLink).toBeDefined();
  return findLink();
}

/** Creates an equal split, by default of ¥18,000, between `owner` and `participants`. */
export function createSplit(owner, participants, fields = {}) {
  return callApi(owner, 'POST', '/splits', {
    title: 'Dinner in Shibuya',
    total: '18000',
    currency: 'JPY',
    mode: 'equal',
    participants: [owner, ...participants].map(({ mobile }) => ({ mobile })),
    ...fields,
  });
}

/** Reviews and sends the split that is being created. */
export async function sendRequests(page) {
  await getButton(page, 'Review').click();
  await getButton(page, 'Send requests').click();
}

/** Has `payer` pay half of a dinner of EUR 40 that `owner` bought by card. */
export async function payDinnerShare(owner, payer) {
  await payWithCard(owner);
  const { results } = await callApi(owner, 'GET', '/transactions');
  const { shares } = await createSplit(owner, [payer], {
    title: 'Dinner',
    total: '40.00',
    currency: 'EUR',
    sourceTransactionId: results[0].id,
  });
  await callApi(payer, 'POST', `/split-shares/${shares[1].id}/pay`, {
    stepUpProof: { password: payer.password },
  });
}
