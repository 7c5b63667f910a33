import { HelpScreen, PricingScreen } from '../../features/help';
import { Stack } from '../Stack';

export const helpScreens = (
  <Stack.Group>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Pricing" component={PricingScreen} />
  </Stack.Group>
);
