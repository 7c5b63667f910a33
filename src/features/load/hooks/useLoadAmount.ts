import Big from 'big.js';
import { useState } from 'react';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { parseAmount } from '../../../utils/parseAmount';
import { applyKeyPress } from '../keypadInput';
import type { KeypadKey } from '../keypadInput';
import type { LoadLimits } from './useLoadLimits';

export type LimitName = 'minAmount' | 'maxAmount' | 'remainingToday';

interface LoadAmountOptions {
  /** If set, the initial amount is the larger of `shortfall` and `limits.minAmount`. */
  shortfall: string | undefined;
  limits: LoadLimits | undefined;
  onChange: () => void;
}

interface LoadAmount {
  amountText: string;
  /** `amountText` as a decimal string for the API, or undefined while it is zero. */
  amount: string | undefined;
  violatedLimit: LimitName | undefined;
  pressKey: (key: KeypadKey) => void;
  selectAmount: (amount: string) => void;
}

function getInitialText(
  shortfall: string | undefined,
  minAmount = '0'
): string {
  if (shortfall === undefined) {
    return '0';
  }
  const amount = Big(shortfall).lt(minAmount) ? minAmount : shortfall;
  return amount.replace(/\.00$/, '');
}

function findViolatedLimit(
  amount: Big,
  limits: LoadLimits
): LimitName | undefined {
  if (amount.gt(limits.remainingToday)) {
    return 'remainingToday';
  }
  if (amount.gt(limits.maxAmount)) {
    return 'maxAmount';
  }
  return amount.lt(limits.minAmount) ? 'minAmount' : undefined;
}

/** Tracks the keypad's amount. While `limits` is undefined, only the server validates it. */
export function useLoadAmount({
  shortfall,
  limits,
  onChange,
}: LoadAmountOptions): LoadAmount {
  const [typedText, setTypedText] = useState<string>();
  const initialText = getInitialText(shortfall, limits?.minAmount);
  const amountText = typedText ?? initialText;
  const { amount } = parseAmount(amountText, HOME_CURRENCY);

  return {
    amountText,
    amount,
    violatedLimit:
      amount && limits ? findViolatedLimit(Big(amount), limits) : undefined,
    pressKey(key) {
      setTypedText((text) => applyKeyPress(text ?? initialText, key));
      onChange();
    },
    selectAmount(selectedAmount) {
      setTypedText(selectedAmount);
      onChange();
    },
  };
}
