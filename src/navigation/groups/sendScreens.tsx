import {
  AddPayeeScreen,
  MyCodeScreen,
  PayeesScreen,
  ScanCodeScreen,
  SendAmountScreen,
  SendByCodeScreen,
  SendReceiptScreen,
  SendReviewScreen,
  SendScreen,
} from '../../features/send';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const sendScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Send"
      component={SendScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="SendAmount" component={SendAmountScreen} />
    <Stack.Screen
      name="SendByCode"
      component={SendByCodeScreen}
      // A second link opens its own screen, instead of changing the recipient of an open form.
      getId={({ params }) => JSON.stringify(params)}
    />
    <Stack.Screen name="SendReview" component={SendReviewScreen} />
    <Stack.Screen
      name="SendReceipt"
      component={SendReceiptScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="Payees" component={PayeesScreen} />
    <Stack.Screen name="AddPayee" component={AddPayeeScreen} />
    <Stack.Screen
      name="ScanCode"
      component={ScanCodeScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="MyCode" component={MyCodeScreen} />
  </Stack.Group>
);
