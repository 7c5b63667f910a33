export { MoneyActionButton } from './components/MoneyActionButton';
export { UnresolvedActionNotices } from './components/UnresolvedActionNotices';
export { useMoneyAction } from './hooks/useMoneyAction';
export { closeSteps, useCloseEarlierSteps } from './hooks/useCloseEarlierSteps';
export { usePreventBack } from './hooks/usePreventBack';
export type { MoneyAction } from './hooks/useMoneyAction';
