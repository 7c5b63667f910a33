export { useCashbackSummary } from './hooks/useCashbackSummary';
