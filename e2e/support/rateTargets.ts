import { callApi, callServer } from './server';

/** Creates a target, by default one that notifies when 1 AUD buys 0.64 EUR. */
export function createRateTarget(user, fields = {}) {
  return callApi(user, 'POST', '/rate-targets', {
    fromCurrency: 'AUD',
    toCurrency: 'EUR',
    targetRate: '0.64',
    ...fields,
  });
}

export function reachRateTargets(user) {
  return callServer('POST', `/dev/users/${user.id}/rate-targets/reach`);
}
