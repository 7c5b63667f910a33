export { CATEGORY_BADGES, getCategoryName } from './categories';
export { HoldRow } from './components/HoldRow';
export { RecentTransactions } from './components/RecentTransactions';
export { TransactionList } from './components/TransactionList';
export { useTransactions } from './hooks/useTransactions';
export { ReportProblemScreen } from './screens/ReportProblemScreen';
export { TransactionDetailScreen } from './screens/TransactionDetailScreen';
export { TransactionsScreen } from './screens/TransactionsScreen';
