export { PairRateAgeCaption } from './components/PairRateAgeCaption';
export { RateChartPanel } from './components/RateChartPanel';
export { usePrefetchRates, useRates } from './hooks/useRates';
export { CreateRateTargetScreen } from './screens/CreateRateTargetScreen';
export { RateTargetsScreen } from './screens/RateTargetsScreen';
export type { CurrencyRate } from './types';
