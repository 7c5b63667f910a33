export { MoneyActionButton } from './components/MoneyActionButton';
export { UnresolvedActionNotices } from './components/UnresolvedActionNotices';
export { useMoneyAction } from './hooks/useMoneyAction';
