export { usePresentOpenApprovals } from './hooks/usePresentOpenApprovals';
export { PaymentApprovalScreen } from './screens/PaymentApprovalScreen';
