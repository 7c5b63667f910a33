import { useCurrentUser } from '../features/account';
import {
  SignUpDetailsScreen,
  SignUpDocumentScreen,
  VerificationScreen,
} from '../features/auth';
import { messageScreens } from './messageScreens';
import { DEFAULT_SCREEN_OPTIONS, Stack } from './Stack';

const ROUTE_NAMES_BY_STEP = {
  personal_details: 'SignUpDetails',
  identity_document: 'SignUpDocument',
  complete: 'Verification',
} as const;

/** The rest of sign-up. It opens at the step that the server has recorded. */
export function UnverifiedNavigator() {
  const { signUpStep } = useCurrentUser();
  return (
    <Stack.Navigator
      initialRouteName={ROUTE_NAMES_BY_STEP[signUpStep]}
      screenOptions={DEFAULT_SCREEN_OPTIONS}
    >
      {signUpStep === 'complete' ? (
        <>
          <Stack.Screen name="Verification" component={VerificationScreen} />
          {messageScreens}
        </>
      ) : (
        <>
          <Stack.Screen name="SignUpDetails" component={SignUpDetailsScreen} />
          <Stack.Screen
            name="SignUpDocument"
            component={SignUpDocumentScreen}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
