import { getButton, openApp } from './app';

export async function openHistory(page, user) {
  await openApp(page, user);
  await getButton(page, 'See all: Recent').click();
}

export async function openTransaction(page, user, rowName) {
  await openApp(page, user);
  await getButton(page, rowName).click();
}
