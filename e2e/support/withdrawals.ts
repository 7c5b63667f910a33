import { getButton, getField, openApp, openTab } from './app';
import { callApi } from './server';

export function setOwnAccount(user, accountNumber = '87654321') {
  return callApi(user, 'PUT', '/payees/own', { bsb: '062000', accountNumber });
}

export async function openWithdraw(page, user) {
  await openApp(page, user);
  await openTab(page, 'Wallets');
  await getButton(page, /^Withdraw/).click();
}

export async function fillOwnAccount(page, accountNumber = '87654321') {
  await getField(page, 'BSB').fill('062000');
  await getField(page, 'Account number').fill(accountNumber);
}

export function pressWithdraw(page) {
  return getButton(page, /^Withdraw \$/).click();
}
