export { BiometricSettingsRows } from './components/BiometricSettingsRows';
export { useBiometry } from './hooks/useBiometry';
export { useEnrolment, useEnrolmentStore } from './hooks/useEnrolment';
