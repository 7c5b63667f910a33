import Big from 'big.js';
import table from '../../../server/tests/shared_cases/wallet_choice.json';
import { convertToAud, predictPayment } from './paymentPrediction';

function predictCase({ price, balances, controls, staleCurrency }) {
  const rates = Object.entries(table.unitsPerAUD).map(
    ([currency, unitsPerAUD]) => ({
      currency,
      unitsPerAUD,
      isStale: currency === staleCurrency,
    })
  );
  const wallets = Object.entries(balances).map(([currency, balance]) => ({
    currency,
    balance,
    balanceAUD: Big(balance).div(table.unitsPerAUD[currency] ?? 1),
  }));
  const rate = rates.find(({ currency }) => currency === price.currency);
  return predictPayment(
    { ...price, amountAUD: convertToAud(price.amount, rate) },
    { wallets, rates, ...controls }
  );
}

/** Returns `prediction` in the format of a case's `expected`. */
function describePrediction(prediction) {
  const { kind, currency, remainingBalance, missingAUD } = prediction;
  return {
    walletCurrency: currency,
    remainingBalance: remainingBalance?.toFixed(),
    soldCurrencies: prediction.soldCurrencies,
    declineReason: kind === 'declined' ? 'insufficient_funds' : undefined,
    loadAUD: missingAUD?.toFixed(),
  };
}

test.each(Object.entries(table.cases))('%s', (_, testCase) => {
  expect(describePrediction(predictCase(testCase))).toEqual(testCase.expected);
});
