export { MonthlyCashbackPill } from './components/MonthlyCashbackPill';
export { useCashbackSummary } from './hooks/useCashback';
export { CashbackScreen } from './screens/CashbackScreen';
