import {
  PriceCheckScreen,
  PriceCurrencyScreen,
} from '../../features/price-check';
import {
  CreateRateTargetScreen,
  RateTargetsScreen,
} from '../../features/rates';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const rateScreens = (
  <Stack.Group>
    <Stack.Screen name="PriceCheck" component={PriceCheckScreen} />
    <Stack.Screen
      name="PriceCurrency"
      component={PriceCurrencyScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="RateTargets" component={RateTargetsScreen} />
    <Stack.Screen
      name="CreateRateTarget"
      component={CreateRateTargetScreen}
      options={SLIDE_UP_OPTIONS}
    />
  </Stack.Group>
);
