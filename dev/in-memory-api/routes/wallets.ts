import Big from 'big.js';
import type { Schemas, WalletCurrency } from '../../../src/api';
import { WALLET_CURRENCY_FORMATS } from '../../../src/utils/currencies';
import { HttpError, defineRoute } from '../defineRoute';
import { convertAmount, getFixedRate } from '../rates';
import { getServerTime } from '../state';
import type { ApiState } from '../state';

const QUOTE_LIFETIME_SECONDS = 30;

export function addToBalance(
  state: ApiState,
  currency: WalletCurrency,
  amount: string
): void {
  state.balances[currency] = Big(state.balances[currency] ?? '0')
    .plus(amount)
    .toFixed();
}

function listWallets(state: ApiState): Schemas['Wallet'][] {
  return (Object.keys(WALLET_CURRENCY_FORMATS) as WalletCurrency[]).map(
    (currency) => {
      const balance = state.balances[currency] ?? '0';
      return {
        id: `wallet-${currency}`,
        currency,
        balance,
        heldAmount: '0',
        balanceAUD: convertAmount(balance, currency, 'AUD'),
        rateFreshness:
          currency === 'AUD' || Big(balance).eq(0) ? null : state.rateFreshness,
        updatedAt: state.user.createdAt,
      };
    }
  );
}

export function redeemQuote(state: ApiState, quoteId: string): Schemas['Swap'] {
  const quote = state.quotes.find(({ id }) => id === quoteId)!;
  const createdAt = getServerTime(state).toISOString();
  if (quote.expiresAt <= createdAt) {
    throw new HttpError(
      422,
      'quote_expired',
      'That rate has expired. Refresh it to continue.'
    );
  }
  addToBalance(state, quote.fromCurrency, `-${quote.sellAmount}`);
  addToBalance(state, quote.toCurrency, quote.buyAmount);
  return {
    ...quote,
    transactionId: 'transaction-1',
    receiptNumber: 'SW-7K2M-Q3AX',
    createdAt,
  };
}

export const walletRoutes = [
  defineRoute('get', '/wallets', ({ state }) => listWallets(state)),

  defineRoute('get', '/wallets/total', ({ state }) => ({
    totalAUD: listWallets(state)
      .reduce((total, wallet) => total.plus(wallet.balanceAUD), Big(0))
      .toFixed(2),
    rateFreshness: listWallets(state).some((wallet) => wallet.rateFreshness)
      ? state.rateFreshness
      : null,
  })),

  defineRoute('post', '/quotes', ({ body, state }) => {
    const { fromCurrency, toCurrency } = body;
    const sellAmount =
      body.sellAmount ??
      convertAmount(body.buyAmount!, toCurrency, fromCurrency);
    const quote = {
      id: `quote-${state.quotes.length}`,
      fromCurrency,
      toCurrency,
      rate: getFixedRate(fromCurrency, toCurrency).toFixed(),
      sellAmount,
      buyAmount:
        body.buyAmount ?? convertAmount(sellAmount, fromCurrency, toCurrency),
      expiresAt: new Date(
        getServerTime(state).getTime() + QUOTE_LIFETIME_SECONDS * 1000
      ).toISOString(),
      lifetimeSeconds: QUOTE_LIFETIME_SECONDS,
    };
    state.quotes.push(quote);
    return quote;
  }),

  defineRoute('post', '/swaps', ({ body, state }) =>
    redeemQuote(state, body.quoteId)
  ),
];
