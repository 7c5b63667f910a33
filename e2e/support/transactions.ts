import { getButton, getText, openApp } from './app';
import { captureScreen } from './screenshots';

export async function openHistory(page, user) {
  await openApp(page, user);
  await getButton(page, 'See all: Recent').click();
}

export async function openTransaction(page, user, rowName) {
  await openApp(page, user);
  await getButton(page, rowName).click();
}

/** Opens the row `rowName`, captures its detail, and goes back. */
export async function captureDetail(page, rowName, stateName) {
  await getButton(page, rowName).click();
  await getButton(page, 'Report a problem').waitFor();
  await getText(page, /^Checking whether/).waitFor({ state: 'hidden' });
  await captureScreen(page, `transaction-detail-${stateName}`);
  await getButton(page, 'Back').click();
}
