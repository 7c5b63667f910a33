export { MoneyActionButton } from './components/MoneyActionButton';
export { UnresolvedActionNotices } from './components/UnresolvedActionNotices';
export { isRefusal, useMoneyAction } from './hooks/useMoneyAction';
