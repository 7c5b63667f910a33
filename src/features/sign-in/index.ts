export { useDeleteDeviceSecrets } from './hooks/useDeleteDeviceSecrets';
export { useDeviceCredentialSync } from './hooks/useDeviceCredentialSync';
export { useVerifyCode } from './hooks/useVerifyCode';
export { AccountLoadingScreen } from './screens/AccountLoadingScreen';
export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInCodeScreen } from './screens/SignInCodeScreen';
export { SignInScreen } from './screens/SignInScreen';
