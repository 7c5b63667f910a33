import { BrandHeader, QueryContent, Screen } from '../components';
import {
  CurrentUserContext,
  SignOutButton,
  useCurrentUserQuery,
} from '../features/account';
import { useCardReadyToast } from '../features/onboarding';
import { useDeviceCredentialSync } from '../features/sign-in';
import { StepUpProvider } from '../features/step-up';
import { UnverifiedNavigator } from './UnverifiedNavigator';
import { VerifiedNavigator } from './VerifiedNavigator';

export function SignedInNavigator() {
  const userQuery = useCurrentUserQuery();
  const user = userQuery.data;
  useDeviceCredentialSync(user);
  useCardReadyToast(user?.kycState);

  if (user === undefined) {
    return (
      <Screen
        header={<BrandHeader />}
        footer={userQuery.isError && <SignOutButton />}
      >
        <QueryContent query={userQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <CurrentUserContext value={user}>
      <StepUpProvider>
        {user.kycState === 'verified' ? (
          <VerifiedNavigator />
        ) : (
          <UnverifiedNavigator />
        )}
      </StepUpProvider>
    </CurrentUserContext>
  );
}
