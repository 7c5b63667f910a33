export { HomeScreen } from './screens/HomeScreen';
export { WalletDetailScreen } from './screens/WalletDetailScreen';
