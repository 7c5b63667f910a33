// The constants are fields of issuer events, for `sendCardEvent` and `payWithCard`.
import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { callApi, sendCardEvent } from './server';

export const PARIS_HOTEL = {
  localAmount: '150.00',
  localCurrency: 'EUR',
  billingAmount: '247.50',
  merchant: {
    name: 'Hôtel du Canal',
    city: 'Paris',
    country: 'FR',
    mcc: '7011',
  },
};

export const TOKYO_TRAIN = {
  localAmount: '3070',
  localCurrency: 'JPY',
  billingAmount: '30.70',
  merchant: {
    name: 'Narita Express',
    city: 'Tokyo',
    country: 'JP',
    mcc: '4112',
  },
};

/** A terminal abroad that charges in AUD: dynamic currency conversion (DCC). */
export const BANGKOK_BAR_IN_AUD = {
  localAmount: '28.40',
  localCurrency: 'AUD',
  billingAmount: '28.40',
  merchant: { name: 'Sky Bar', city: 'Bangkok', country: 'TH', mcc: '5813' },
};

export const SYDNEY_DINNER = {
  localAmount: '66.00',
  localCurrency: 'AUD',
  billingAmount: '66.00',
  merchant: {
    name: 'Harbour Grill',
    city: 'Sydney',
    country: 'AU',
    mcc: '5812',
  },
};

export const TOKYO_ATM = {
  paymentChannel: 'atm',
  localAmount: '20000',
  localCurrency: 'JPY',
  billingAmount: '200.00',
  merchant: {
    name: 'Ueno Station ATM',
    city: 'Tokyo',
    country: 'JP',
    mcc: '6011',
  },
};

export function updateCardControls(user, controls) {
  return callApi(user, 'PATCH', `/cards/${user.cardId}/controls`, controls);
}

/** Returns a function that sends events under one `authorizationRef`, at the rate of `purchase`. */
export function createEventSender(user, purchase) {
  const authorizationRef = randomUUID();
  const rate = Big(purchase.billingAmount).div(purchase.localAmount);
  return (type, localAmount = purchase.localAmount, fields = {}) =>
    sendCardEvent(user, {
      ...purchase,
      authorizationRef,
      type,
      localAmount,
      billingAmount: rate.times(localAmount).toFixed(2),
      isFinal: type === 'capture',
      ...fields,
    });
}
