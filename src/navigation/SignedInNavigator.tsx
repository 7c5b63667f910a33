import { CurrentUserContext, useCurrentUserQuery } from '../features/account';
import {
  AccountLoadingScreen,
  useCardReadyToast,
  useDeviceCredentialSync,
} from '../features/auth';
import { StepUpProvider } from '../features/device-auth';
import { NotificationsProvider } from '../features/notifications';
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
          <NotificationsProvider>
            <UnverifiedNavigator />
          </NotificationsProvider>
        )}
      </StepUpProvider>
    </CurrentUserContext>
  );
}
