import { CashbackScreen } from '../../features/cashback';
import {
  FundingCardsScreen,
  LoadReceiptScreen,
  LoadScreen,
} from '../../features/load';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const loadScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Load"
      component={LoadScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen
      name="LoadReceipt"
      component={LoadReceiptScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="FundingCards" component={FundingCardsScreen} />
    <Stack.Screen name="Cashback" component={CashbackScreen} />
  </Stack.Group>
);
