export { MonthlyCashbackPill } from './components/MonthlyCashbackPill';
export { useCashbackSummary } from './hooks/useCashbackSummary';
export { CashbackScreen } from './screens/CashbackScreen';
