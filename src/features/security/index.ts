export { ResetRestrictionNotice } from './components/ResetRestrictionNotice';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { EmergencyCodeScreen } from './screens/EmergencyCodeScreen';
export { SecurityScreen } from './screens/SecurityScreen';
