import {
  ChangeAddressScreen,
  ChangeContactScreen,
  ConfirmMobileScreen,
  ContactCodeScreen,
  PersonalDetailsScreen,
} from '../../features/personal-details';
import { Stack } from '../Stack';

export const personalDetailsScreens = (
  <Stack.Group>
    <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
    <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
    <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
    <Stack.Screen name="ConfirmMobile" component={ConfirmMobileScreen} />
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
  </Stack.Group>
);
