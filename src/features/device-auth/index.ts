export { AppLockProvider } from './components/AppLockProvider';
export { BiometricSettingsRows } from './components/BiometricSettingsRows';
export { KeyStatusNotice } from './components/KeyStatusNotice';
export { StepUpProvider, useStepUp } from './components/StepUpProvider';
export type { StepUpProof } from './hooks/useBiometricProof';
export { useBiometry } from './hooks/useBiometry';
export {
  useEnrolment,
  useEnrolmentStore,
  useKeyStatus,
} from './hooks/useEnrolment';
export { useKeySigner } from './hooks/useKeySigner';
