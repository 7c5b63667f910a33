export { TransactionDetailScreen } from './screens/TransactionDetailScreen';
