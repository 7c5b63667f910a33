export { AppLockProvider } from './components/AppLockProvider';
export { BiometricSettingsRows } from './components/BiometricSettingsRows';
export { StepUpProvider, useStepUp } from './components/StepUpProvider';
export type { StepUpProof } from './hooks/useBiometricProof';
export { useBiometry } from './hooks/useBiometry';
export { useEnrolment, useEnrolmentStore } from './hooks/useEnrolment';
