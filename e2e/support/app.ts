import { createUser } from './server';

/** Opens the app with `user` signed in, as if they had signed in earlier. */
export async function openApp(page, user) {
  await page.addInitScript(({ accessToken, refreshToken }) => {
    if (localStorage.getItem('cache:isInstalled') === null) {
      localStorage.setItem('cache:isInstalled', 'true');
      localStorage.setItem(
        'keychain:tokens',
        JSON.stringify({ accessToken, refreshToken })
      );
    }
  }, user);
  await page.goto('/');
}

export async function openAppAsNewUser(page, fields = {}) {
  const user = await createUser(fields);
  await openApp(page, user);
  return user;
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds text on the current screen. Other screens stay in the DOM, hidden. */
export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .first();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function readStoredTokens(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('keychain:tokens'))
  );
}
