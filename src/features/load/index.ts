export { LoadReceiptScreen } from './screens/LoadReceiptScreen';
export { LoadScreen } from './screens/LoadScreen';
