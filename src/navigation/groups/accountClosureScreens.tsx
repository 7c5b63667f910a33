import {
  CloseAccountScreen,
  ClosureBankDetailsScreen,
  ClosureReviewScreen,
} from '../../features/account-closure';
import { Stack } from '../Stack';

export const accountClosureScreens = (
  <Stack.Group>
    <Stack.Screen name="CloseAccount" component={CloseAccountScreen} />
    <Stack.Screen
      name="ClosureBankDetails"
      component={ClosureBankDetailsScreen}
    />
    <Stack.Screen name="ClosureReview" component={ClosureReviewScreen} />
  </Stack.Group>
);
