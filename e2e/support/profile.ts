import { getButton, getText, openTab } from './app';
import { fillBankAccount } from './payments';
import { confirmWithPassword } from './stepUp';
import { captureScreen, failRequests, stallRequests } from './screenshots';
import {
  NEW_PASSWORD,
  enterSentCode,
  resetPassword,
  submitCredentials,
} from './signIn';

export async function openProfileLink(page, name) {
  await openTab(page, 'Profile');
  await getButton(page, name).click();
}

/** Issues a code from the Emergency code screen, and returns what the screen shows. */
export async function issueEmergencyCode(page, user) {
  await getButton(page, 'Create my code').click();
  await confirmWithPassword(page, user);
  return {
    code: await getText(page, /^(\w{4}\s+){4}\w{4}$/).innerText(),
    pageUrl: await getText(page, /^http\S+\/freeze$/).innerText(),
  };
}

export async function submitClosureBankDetails(page, accountName) {
  await fillBankAccount(page, accountName);
  await getButton(page, 'Continue').click();
}

/** Opens a Profile link, captures it while `apiPath` loads and after it fails, then opens it again. */
export async function captureReadStates(page, linkName, apiPath, screenName) {
  async function reopenScreen() {
    await page.reload();
    await openProfileLink(page, linkName);
  }

  await stallRequests(page, apiPath);
  await openProfileLink(page, linkName);
  await captureScreen(page, `${screenName}-loading`);

  await failRequests(page, apiPath);
  await reopenScreen();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, `${screenName}-error`);

  await page.unrouteAll();
  await reopenScreen();
}

/** Resets the password of `user` and signs in, which starts the 24-hour restriction. */
export async function signInAfterReset(page, user) {
  await page.goto('/');
  await resetPassword(page, user);
  await enterSentCode(page, user.email, () =>
    submitCredentials(page, { ...user, password: NEW_PASSWORD })
  );
}
