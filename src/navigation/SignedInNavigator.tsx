import { CurrentUserContext, useCurrentUserQuery } from '../features/account';
import { useCardReadyToast } from '../features/onboarding';
import {
  AccountLoadingScreen,
  useDeviceCredentialSync,
} from '../features/sign-in';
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
      <AccountLoadingScreen
        error={userQuery.error}
        onRetry={userQuery.refetch}
      />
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
