export { MoneyActionButton } from './components/MoneyActionButton';
export { UnresolvedActionNotices } from './components/UnresolvedActionNotices';
export { isRejection, useMoneyAction } from './hooks/useMoneyAction';
