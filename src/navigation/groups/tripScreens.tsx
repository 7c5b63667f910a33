import {
  StatementsScreen,
  TripDetailScreen,
  TripFormScreen,
  TripWrapUpScreen,
  TripsScreen,
} from '../../features/trips';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const tripScreens = (
  <Stack.Group>
    <Stack.Screen name="Trips" component={TripsScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen
      name="TripForm"
      component={TripFormScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="TripWrapUp" component={TripWrapUpScreen} />
    <Stack.Screen name="Statements" component={StatementsScreen} />
  </Stack.Group>
);
