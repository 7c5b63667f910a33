export { NegativeBalanceNotice } from './components/NegativeBalanceNotice';
export { WalletDetailScreen } from './screens/WalletDetailScreen';
