import { callApi, callServer } from './server';

export async function swapOnOtherDevice(user, fields = {}) {
  const quote = await callApi(user, 'POST', '/quotes', {
    fromCurrency: 'AUD',
    toCurrency: 'USD',
    sellAmount: '1',
    ...fields,
  });
  await callApi(user, 'POST', '/swaps', { quoteId: quote.id });
}

/** Raises a rate by 20%. Tests share the rates, so no other test may trade `currency`. */
export async function publishRateJump(user, currency) {
  const rates = await callApi(user, 'GET', '/rates');
  const { unitsPerAUD } = rates.find((rate) => rate.currency === currency);
  await callServer('POST', '/dev/rates', {
    unitsPerAUD: { [currency]: (unitsPerAUD * 1.2).toFixed(6) },
  });
}
