export {
  CATEGORY_BADGES,
  MERCHANT_CATEGORIES,
  getCategoryName,
} from './categories';
export { AnnotationActions } from './components/annotations/AnnotationActions';
export { AnnotationPanel } from './components/annotations/AnnotationPanel';
export { CardTransactions } from './components/CardTransactions';
export { CaseDisputes } from './components/CaseDisputes';
export { HoldRow } from './components/HoldRow';
export { RecentTransactions } from './components/RecentTransactions';
export { TransactionList } from './components/TransactionList';
export type { DatedRow } from './components/TransactionSection';
export { groupHoldsByPurchase } from './holds';
export { useAnnotation } from './hooks/useAnnotation';
export { useReceiptUploader } from './hooks/useReceiptFiles';
export { useRecentTransactions } from './hooks/useRecentTransactions';
export { useTransactions } from './hooks/useTransactions';
export { CreateDisputeScreen } from './screens/CreateDisputeScreen';
export { DisputeScreen } from './screens/DisputeScreen';
export { EditNoteScreen } from './screens/EditNoteScreen';
export { ReceiptFilesScreen } from './screens/ReceiptFilesScreen';
export { ReceiptPhotoScreen } from './screens/ReceiptPhotoScreen';
export { ReleaseHoldScreen } from './screens/ReleaseHoldScreen';
export { ReportPaymentsScreen } from './screens/ReportPaymentsScreen';
export { TransactionDetailScreen } from './screens/TransactionDetailScreen';
export { TransactionsScreen } from './screens/TransactionsScreen';
