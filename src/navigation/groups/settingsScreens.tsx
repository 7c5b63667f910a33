import {
  ChangeAddressScreen,
  ChangeContactScreen,
  ChangePasswordScreen,
  CloseAccountScreen,
  ClosureBankDetailsScreen,
  ClosureReviewScreen,
  ConfirmMobileScreen,
  ContactCodeScreen,
  EmergencyCodeScreen,
  PersonalDetailsScreen,
  SecurityScreen,
} from '../../features/settings';
import { Stack } from '../Stack';

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
    <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
    <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
    <Stack.Screen name="ConfirmMobile" component={ConfirmMobileScreen} />
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
    <Stack.Screen name="Security" component={SecurityScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="EmergencyCode" component={EmergencyCodeScreen} />
    <Stack.Screen name="CloseAccount" component={CloseAccountScreen} />
    <Stack.Screen
      name="ClosureBankDetails"
      component={ClosureBankDetailsScreen}
    />
    <Stack.Screen name="ClosureReview" component={ClosureReviewScreen} />
  </Stack.Group>
);
