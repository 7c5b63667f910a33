import { useState } from 'react';
import type { WalletCurrency } from '../../../api';
import { parseAmount } from '../../../utils/parseAmount';
import type { ParsedAmount } from '../../../utils/parseAmount';
import {
  SUGGESTED_PERCENTS,
  parseTargetRate,
  suggestRateText,
} from '../targetRates';
import type { ParsedTargetRate } from '../targetRates';
import type { CurrencyPair } from '../types';
import type { RateTargetRequest } from './useRateTargets';
import { useRateHistory } from './useRateHistory';

interface RateTargetInputState {
  pair: CurrencyPair;
  /** Null until the user replaces the first suggestion. */
  typedRateText: string | null;
  swapsAutomatically: boolean;
  amountText: string;
}

export interface RateTargetInput extends RateTargetInputState {
  currentRate: string | undefined;
  rateText: string;
  parsedRate: ParsedTargetRate | undefined;
  parsedAmount: ParsedAmount;
  request: RateTargetRequest | null;
  updateState: (changes: Partial<RateTargetInputState>) => void;
  selectCurrency: (side: keyof CurrencyPair, currency: WalletCurrency) => void;
}

function reversePair({ fromCurrency, toCurrency }: CurrencyPair): CurrencyPair {
  return { fromCurrency: toCurrency, toCurrency: fromCurrency };
}

export function useRateTargetInput(
  initialPair: CurrencyPair,
  onChange: () => void
): RateTargetInput {
  const [state, setState] = useState<RateTargetInputState>({
    pair: initialPair,
    typedRateText: null,
    swapsAutomatically: false,
    amountText: '',
  });
  const { pair, typedRateText, swapsAutomatically, amountText } = state;
  const currentRate = useRateHistory(pair).data?.currentRate;

  const rateText =
    typedRateText ??
    (currentRate ? suggestRateText(currentRate, SUGGESTED_PERCENTS[0]) : '');
  const parsedRate =
    currentRate && rateText
      ? parseTargetRate(rateText, currentRate)
      : undefined;
  const parsedAmount = parseAmount(amountText, pair.fromCurrency);

  function updateState(changes: Partial<RateTargetInputState>): void {
    setState({ ...state, ...changes });
    onChange();
  }

  function selectCurrency(
    side: keyof CurrencyPair,
    currency: WalletCurrency
  ): void {
    if (currency === pair[side]) {
      return;
    }
    const isOtherSide = Object.values(pair).includes(currency);
    updateState({
      pair: isOtherSide ? reversePair(pair) : { ...pair, [side]: currency },
      typedRateText: null,
    });
  }

  function buildRequest(): RateTargetRequest | null {
    const targetRate = parsedRate?.rate;
    const sellAmount = parsedAmount.amount;
    if (targetRate === undefined) {
      return null;
    }
    if (!swapsAutomatically) {
      return { ...pair, targetRate };
    }
    return sellAmount === undefined
      ? null
      : { ...pair, targetRate, sellAmount };
  }

  return {
    ...state,
    currentRate,
    rateText,
    parsedRate,
    parsedAmount,
    request: buildRequest(),
    updateState,
    selectCurrency,
  };
}
