export { PriceCheckDataLoader } from './components/PriceCheckDataLoader';
export { predictPayment } from './paymentPrediction';
export type { Funds } from './paymentPrediction';
export { PriceCheckScreen } from './screens/PriceCheckScreen';
export { PriceCurrencyScreen } from './screens/PriceCurrencyScreen';
