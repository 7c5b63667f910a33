export { RateChart } from './components/RateChart';
export { RateChartPanel } from './components/RateChartPanel';
export { useRateHistory } from './hooks/useRateHistory';
export { usePrefetchRates, useRates } from './hooks/useRates';
export type { CurrencyPair, CurrencyRate } from './types';
