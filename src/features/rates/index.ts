export { CurrencyPicker } from './components/CurrencyPicker';
export { PairRateAgeCaption } from './components/PairRateAgeCaption';
export { RateChartPanel } from './components/RateChartPanel';
export { useRates } from './hooks/useRates';
export { CreateRateTargetScreen } from './screens/CreateRateTargetScreen';
export { RateTargetsScreen } from './screens/RateTargetsScreen';
export type { CurrencyRate } from './types';
