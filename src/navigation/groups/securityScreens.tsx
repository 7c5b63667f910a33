import {
  ChangePasswordScreen,
  EmergencyCodeScreen,
  SecurityScreen,
} from '../../features/security';
import { Stack } from '../Stack';

export const securityScreens = (
  <Stack.Group>
    <Stack.Screen name="Security" component={SecurityScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="EmergencyCode" component={EmergencyCodeScreen} />
  </Stack.Group>
);
