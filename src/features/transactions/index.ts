export { CATEGORY_BADGES, getCategoryName } from './categories';
export { CardTransactions } from './components/CardTransactions';
export { CaseDisputes } from './components/CaseDisputes';
export { HoldRow } from './components/HoldRow';
export { RecentTransactions } from './components/RecentTransactions';
export { TransactionList } from './components/TransactionList';
export { groupHoldsByPurchase } from './holds';
export {
  useRecentTransactions,
  useTransactions,
} from './hooks/useTransactions';
export { CreateDisputeScreen } from './screens/CreateDisputeScreen';
export { DisputeScreen } from './screens/DisputeScreen';
export { ReleaseHoldScreen } from './screens/ReleaseHoldScreen';
export { ReportPaymentsScreen } from './screens/ReportPaymentsScreen';
export { TransactionDetailScreen } from './screens/TransactionDetailScreen';
export { TransactionsScreen } from './screens/TransactionsScreen';
