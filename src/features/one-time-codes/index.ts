export { ResendCodeButton } from './components/ResendCodeButton';
export { CodeEntryScreen } from './screens/CodeEntryScreen';
