import { QueryContent, Screen } from '../components';
import { CurrentUserContext, useCurrentUserQuery } from '../features/account';
import { StepUpProvider } from '../features/step-up';
import { VerifiedNavigator } from './VerifiedNavigator';

export function SignedInNavigator() {
  const userQuery = useCurrentUserQuery();
  const user = userQuery.data;

  if (user === undefined) {
    return (
      <Screen headerVariant="plain">
        <QueryContent query={userQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <CurrentUserContext value={user}>
      <StepUpProvider>
        <VerifiedNavigator />
      </StepUpProvider>
    </CurrentUserContext>
  );
}
