import {
  ActivateCardScreen,
  CancelCardScreen,
  CardControlsScreen,
  ChangePinScreen,
  DailyLimitScreen,
  OrderCardScreen,
  PaymentApprovalScreen,
} from '../../features/cards';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const cardScreens = (
  <Stack.Group>
    <Stack.Screen name="CardControls" component={CardControlsScreen} />
    <Stack.Screen name="DailyLimit" component={DailyLimitScreen} />
    <Stack.Screen name="OrderCard" component={OrderCardScreen} />
    <Stack.Screen name="ActivateCard" component={ActivateCardScreen} />
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="CancelCard" component={CancelCardScreen} />
    <Stack.Screen
      name="PaymentApproval"
      component={PaymentApprovalScreen}
      options={SLIDE_UP_OPTIONS}
    />
  </Stack.Group>
);
