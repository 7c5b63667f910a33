import Big from 'big.js';
import { convertToAud, predictPayment } from './paymentPrediction';

const UNITS_PER_AUD = { EUR: '0.6', JPY: '100', MXN: '12', USD: '0.7' };

function getPrediction(
  amount,
  currency,
  balances,
  { usesOtherWallets = false, staleCurrency = null } = {}
) {
  const wallets = Object.entries(balances).map(([walletCurrency, balance]) => ({
    currency: walletCurrency,
    balance,
    balanceAUD: Big(balance)
      .div(UNITS_PER_AUD[walletCurrency] ?? 1)
      .toFixed(2),
  }));
  const rates = Object.entries(UNITS_PER_AUD).map(
    ([rateCurrency, unitsPerAUD]) => ({
      currency: rateCurrency,
      unitsPerAUD,
      isStale: rateCurrency === staleCurrency,
    })
  );
  const amountAUD = convertToAud(amount, {
    unitsPerAUD: UNITS_PER_AUD[currency],
  });
  return predictPayment(
    { amount, currency, amountAUD },
    {
      wallets,
      rates,
      usesOtherWallets,
    }
  );
}

test('IDR 1,000,000 converts without losing precision', () => {
  expect(convertToAud('1000000', { unitsPerAUD: '12645.29133538' })).toEqual(
    Big('79.08')
  );
});

test('the local wallet pays if it covers the price exactly', () => {
  expect(getPrediction('60', 'EUR', { AUD: '500', EUR: '60' })).toMatchObject({
    kind: 'wallet',
    currency: 'EUR',
  });
});

test('AUD pays the whole price if the local wallet is short', () => {
  expect(getPrediction('60', 'EUR', { AUD: '500', EUR: '59.99' })).toEqual({
    kind: 'wallet',
    currency: 'AUD',
    remainingBalance: Big('400'),
  });
});

test('AUD pays in a currency that has no wallet', () => {
  expect(getPrediction('120', 'MXN', { AUD: '10' })).toMatchObject({
    kind: 'wallet',
    currency: 'AUD',
  });
});

test('two wallets are not combined by default', () => {
  expect(getPrediction('60', 'EUR', { AUD: '70', EUR: '50' })).toEqual({
    kind: 'declined',
    missingAUD: Big('30'),
  });
});

describe('with "Use my other wallets"', () => {
  const options = { usesOtherWallets: true };

  test('the shortfall is swapped from AUD, then from the most valuable wallet', () => {
    const balances = { USD: '7', JPY: '9000', AUD: '5', EUR: '30' };

    expect(getPrediction('60', 'EUR', balances, options)).toEqual({
      kind: 'fundingSwaps',
      currency: 'EUR',
      shortfall: Big('30'),
      soldCurrencies: ['AUD', 'JPY'],
    });
  });

  test('a currency that has no wallet is funded through AUD', () => {
    expect(getPrediction('120', 'MXN', { JPY: '1000' }, options)).toMatchObject(
      { kind: 'fundingSwaps', currency: 'AUD' }
    );
  });

  test('the missing amount counts every wallet', () => {
    const balances = { AUD: '5', EUR: '30', JPY: '1000' };

    expect(getPrediction('60', 'EUR', balances, options).missingAUD).toEqual(
      Big('35')
    );
  });

  test('the missing amount includes a negative AUD balance', () => {
    expect(
      getPrediction('60', 'EUR', { AUD: '-20', EUR: '30' }, options).missingAUD
    ).toEqual(Big('70'));
  });

  test('the missing amount is never more than AUD alone would need', () => {
    expect(getPrediction('20', 'EUR', {}, options).missingAUD).toEqual(
      Big('33.33')
    );
  });

  test('a negative AUD balance counts once when AUD would pay', () => {
    expect(
      getPrediction('120', 'MXN', { AUD: '-20' }, options).missingAUD
    ).toEqual(Big('30'));
  });
});

test.each([
  ['EUR', 'declined'],
  ['USD', 'declined'],
  ['JPY', 'fundingSwaps'],
])(
  'a stale %s rate predicts %s for a EUR price paid from USD',
  (staleCurrency, expectedKind) => {
    const options = { usesOtherWallets: true, staleCurrency };

    expect(getPrediction('60', 'EUR', { USD: '700' }, options).kind).toBe(
      expectedKind
    );
  }
);
