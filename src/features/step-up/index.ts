export { PasswordSheet } from './components/PasswordSheet';
export { StepUpProvider, useStepUp } from './components/StepUpProvider';
export type { StepUpProof } from './hooks/useBiometricProof';
