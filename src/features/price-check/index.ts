export { PriceCheckDataLoader } from './components/PriceCheckDataLoader';
export { PriceCheckScreen } from './screens/PriceCheckScreen';
export { PriceCurrencyScreen } from './screens/PriceCurrencyScreen';
