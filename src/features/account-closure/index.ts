export { ClosureOutcomeGate } from './components/ClosureOutcomeGate';
export { CloseAccountScreen } from './screens/CloseAccountScreen';
export { ClosureBankDetailsScreen } from './screens/ClosureBankDetailsScreen';
export { ClosureReviewScreen } from './screens/ClosureReviewScreen';
