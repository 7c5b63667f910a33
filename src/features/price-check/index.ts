export { usePrefetchPriceCheck } from './hooks/usePrefetchPriceCheck';
export { PriceCheckScreen } from './screens/PriceCheckScreen';
export { PriceCurrencyScreen } from './screens/PriceCurrencyScreen';
