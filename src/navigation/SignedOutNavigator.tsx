import {
  ForgotPasswordScreen,
  ResetPasswordScreen,
  SignInCodeScreen,
  SignInScreen,
  SignUpCodeScreen,
  SignUpScreen,
  WelcomeScreen,
} from '../features/auth';
import { NAVIGATOR_PROPS, Stack } from './Stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignUpCode" component={SignUpCodeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
