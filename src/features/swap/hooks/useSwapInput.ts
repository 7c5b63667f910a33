import { useState } from 'react';
import type { WalletCurrency } from '../../../api';
import type { StackRoutes } from '../../../navigation/routes';
import { HOME_CURRENCY, isWalletCurrency } from '../../../utils/currencies';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import { useTripCurrency } from '../../trips';
import type { QuoteRequest } from './useQuote';

export type SwapSide = 'sell' | 'buy';

const DEFAULT_FOREIGN_CURRENCY = 'EUR';
const OPPOSITE_SIDES = { sell: 'buy', buy: 'sell' } as const;

interface SwapInputState {
  currencies: Record<SwapSide, WalletCurrency>;
  /** The side whose amount the user typed. The quote supplies the other. */
  typedSide: SwapSide;
  typedText: string;
}

export interface SwapInput extends SwapInputState {
  typingError: string | undefined;
  quoteRequest: QuoteRequest | null;
  typeAmount: (side: SwapSide, text: string) => void;
  selectCurrency: (side: SwapSide, currency: WalletCurrency) => void;
  reverseSides: () => void;
}

/** A side that `params` leaves open is AUD, or opposite AUD the currency of the trip under way. */
function buildInitialState(
  params: StackRoutes['Swap'],
  tripCurrency: string | undefined
): SwapInputState {
  const foreignCurrency =
    tripCurrency && isWalletCurrency(tripCurrency)
      ? tripCurrency
      : DEFAULT_FOREIGN_CURRENCY;
  const chooseOtherCurrency = (currency: WalletCurrency | undefined) =>
    currency === HOME_CURRENCY ? foreignCurrency : HOME_CURRENCY;

  const sell = params?.fromCurrency ?? chooseOtherCurrency(params?.toCurrency);
  const buy = params?.toCurrency ?? chooseOtherCurrency(sell);
  return {
    currencies: { sell, buy },
    typedSide: params?.buyAmount === undefined ? 'sell' : 'buy',
    typedText: params?.buyAmount ?? params?.sellAmount ?? '',
  };
}

export function useSwapInput(
  params: StackRoutes['Swap'],
  onChange: () => void
): SwapInput {
  const tripCurrency = useTripCurrency();
  const [state, setState] = useState(() =>
    buildInitialState(params, tripCurrency)
  );
  const { currencies, typedSide, typedText } = state;
  const parsedAmount = parseAmount(typedText, currencies[typedSide]);

  function updateState(changes: Partial<SwapInputState>): void {
    setState({ ...state, ...changes });
    onChange();
  }

  // The typed amount moves with its currency.
  function reverseSides(): void {
    updateState({
      currencies: { sell: currencies.buy, buy: currencies.sell },
      typedSide: OPPOSITE_SIDES[typedSide],
    });
  }

  function selectCurrency(side: SwapSide, currency: WalletCurrency): void {
    if (currency === currencies[OPPOSITE_SIDES[side]]) {
      reverseSides();
    } else {
      updateState({ currencies: { ...currencies, [side]: currency } });
    }
  }

  return {
    ...state,
    typingError: getTypingError(parsedAmount),
    quoteRequest:
      parsedAmount.amount === undefined
        ? null
        : {
            fromCurrency: currencies.sell,
            toCurrency: currencies.buy,
            [`${typedSide}Amount`]: parsedAmount.amount,
          },
    typeAmount: (side, text) =>
      updateState({ typedSide: side, typedText: text }),
    selectCurrency,
    reverseSides,
  };
}
