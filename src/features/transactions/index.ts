export { CATEGORY_BADGES, getCategoryName } from './categories';
export { HoldRow } from './components/HoldRow';
export { RecentTransactions } from './components/RecentTransactions';
export { TransactionBadge } from './components/TransactionBadge';
export { TransactionList } from './components/TransactionList';
export { useCachedTransaction, useTransactions } from './hooks/useTransactions';
export { TransactionsScreen } from './screens/TransactionsScreen';
export {
  getAmountColor,
  getDisplayAmounts,
  isCredit,
  isVoided,
} from './transactionAmounts';
export { getStateLabel, getTransactionTitle } from './transactionLabels';
export type { Transaction } from './types';
