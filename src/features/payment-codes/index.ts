export { MyCodeButton } from './components/MyCodeButton';
export { parsePaymentPath } from './paymentCode';
export { MyCodeScreen } from './screens/MyCodeScreen';
export { ScanCodeScreen } from './screens/ScanCodeScreen';
