import { getButton } from './app';
import { SYDNEY_DINNER } from './purchases';
import { callApi, callServer, sendCardEvent } from './server';
import { confirmWithPassword } from './stepUp';

export const LOW_BALANCE_USER = { balances: { AUD: '100' } };

/** By default, adds $200 below $50, once a day. */
export function setAutoTopUp(user, fields = {}) {
  return callApi(user, 'PUT', '/low-balance-rule/top-up', {
    threshold: '50',
    amount: '200',
    dailyMax: '200',
    fundingCardId: user.fundingCardId,
    stepUpProof: { password: user.password },
    ...fields,
  });
}

/** Stands in for the periodic task, which the test server does not run. */
export function processLowBalance(user) {
  return callServer('POST', `/dev/users/${user.id}/low-balance/process`);
}

export async function spendAud(user, amount) {
  await sendCardEvent(user, {
    ...SYDNEY_DINNER,
    localAmount: amount,
    billingAmount: amount,
  });
  await processLowBalance(user);
}

export async function agreeToTerms(page, user) {
  await getButton(page, /^Agree and/).click();
  await confirmWithPassword(page, user);
}
