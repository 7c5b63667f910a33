export { QuoteCountdown } from './components/QuoteCountdown';
export { QuoteSummary } from './components/QuoteSummary';
export { RefreshRateButton } from './components/RefreshRateButton';
export { useQuote } from './hooks/useQuote';
export { useTimedQuote } from './hooks/useTimedQuote';
export type { TimedQuote } from './hooks/useTimedQuote';
export { SwapReceiptScreen } from './screens/SwapReceiptScreen';
export { SwapScreen } from './screens/SwapScreen';
