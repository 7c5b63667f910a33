import Big from 'big.js';
import { buildCard } from '../../../dev/in-memory-api/buildCard';
import table from '../../../server/tests/shared_cases/wallet_choice.json';
import { predictCardPayment } from './cardPrediction';
import { convertToAud } from './paymentPrediction';

function buildCaseCard({ controls = {}, isFrozen, spentTodayAUD = '0' }) {
  const { dailyLimitAUD = null } = controls;
  const card = buildCard({
    state: isFrozen ? 'frozen' : 'active',
    controls: { ...buildCard().controls, ...controls },
    dailyLimitRemainingAUD:
      dailyLimitAUD && Big(dailyLimitAUD).minus(spentTodayAUD).toFixed(2),
  });
  return { ...card, dailyLimitResetDeadlineMs: Infinity };
}

function predictCase({ price, balances, staleCurrency, ...cardFields }) {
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
  return predictCardPayment(
    { ...price, amountAUD: convertToAud(price.amount, rate) },
    [buildCaseCard(cardFields)],
    { wallets, rates }
  );
}

/** Returns a prediction in the format of a case's `expected`. */
function describePrediction({ cardChecks: [{ blocker }], payment }) {
  if (blocker !== null) {
    return { declineReason: blocker };
  }
  if (payment.kind === 'declined') {
    const loadAUD = payment.missingAUD.toFixed();
    return { declineReason: 'insufficient_funds', loadAUD };
  }
  return {
    walletCurrency: payment.currency,
    remainingBalance: payment.remainingBalance?.toFixed(),
    soldCurrencies: payment.soldCurrencies,
  };
}

test.each(Object.entries(table.cases))('%s', (_, testCase) => {
  expect(describePrediction(predictCase(testCase))).toEqual(testCase.expected);
});
