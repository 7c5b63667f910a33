export { FirstPaymentNotice } from './components/FirstPaymentNotice';
export { PaymentHeadline } from './components/PaymentHeadline';
export { TopUpButton } from './components/TopUpButton';
export { SendAmountScreen } from './screens/SendAmountScreen';
export { SendByCodeScreen } from './screens/SendByCodeScreen';
export { SendReceiptScreen } from './screens/SendReceiptScreen';
export { SendReviewScreen } from './screens/SendReviewScreen';
export { SendScreen } from './screens/SendScreen';
