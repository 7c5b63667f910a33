export { QuoteSummary } from './components/QuoteSummary';
export { RefreshRateButton } from './components/RefreshRateButton';
export { useQuote } from './hooks/useQuote';
export { SwapReceiptScreen } from './screens/SwapReceiptScreen';
export { SwapScreen } from './screens/SwapScreen';
