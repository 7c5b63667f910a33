export { useCardReadyToast } from './hooks/useCardReadyToast';
export { SignUpCodeScreen } from './screens/SignUpCodeScreen';
export { SignUpDetailsScreen } from './screens/SignUpDetailsScreen';
export { SignUpDocumentScreen } from './screens/SignUpDocumentScreen';
export { SignUpScreen } from './screens/SignUpScreen';
export { VerificationScreen } from './screens/VerificationScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
