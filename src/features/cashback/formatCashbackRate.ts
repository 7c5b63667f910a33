import Big from 'big.js';

/** Formats a fraction such as "0.02" as "2%". */
export function formatCashbackRate(rate: string): string {
  return `${Big(rate).times(100).toFixed()}%`;
}
