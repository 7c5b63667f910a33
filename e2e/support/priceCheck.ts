import { getButton, openTab } from './app';

export async function openPriceCheck(page) {
  await openTab(page, 'Wallets');
  await getButton(page, 'Price check').click();
}

export async function choosePriceCurrency(page, searchText, currency) {
  await getButton(page, /^Local price currency/).click();
  await page.getByRole('searchbox').fill(searchText);
  await getButton(page, new RegExp(`^${currency}`)).click();
}
