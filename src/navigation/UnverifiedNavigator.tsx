import { useCurrentUser } from '../features/account';
import {
  SignUpDetailsScreen,
  SignUpDocumentScreen,
  VerificationScreen,
} from '../features/auth';
import { CloseUnverifiedAccountScreen } from '../features/settings';
import { messageScreens } from './messageScreens';
import { NAVIGATOR_PROPS, Stack } from './Stack';

const ROUTE_NAMES_BY_STEP = {
  personal_details: 'SignUpDetails',
  identity_document: 'SignUpDocument',
  complete: 'Verification',
} as const;

/** The rest of sign-up. It opens at the step that the server has recorded, or at a rejection. */
export function UnverifiedNavigator() {
  const { signUpStep, kycState, remainingResubmissionCount } = useCurrentUser();
  const step = kycState === 'rejected' ? 'complete' : signUpStep;
  return (
    <Stack.Navigator
      initialRouteName={ROUTE_NAMES_BY_STEP[step]}
      {...NAVIGATOR_PROPS}
    >
      {step === 'complete' && (
        <>
          <Stack.Screen name="Verification" component={VerificationScreen} />
          <Stack.Screen
            name="CloseUnverifiedAccount"
            component={CloseUnverifiedAccountScreen}
          />
          {messageScreens}
        </>
      )}
      {(step !== 'complete' || remainingResubmissionCount > 0) && (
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
