import {
  CreateSplitScreen,
  PayShareScreen,
  ShareReceiptScreen,
  SplitDetailScreen,
  SplitsScreen,
} from '../../features/splits';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const splitScreens = (
  <Stack.Group>
    <Stack.Screen name="Splits" component={SplitsScreen} />
    <Stack.Screen name="SplitDetail" component={SplitDetailScreen} />
    <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
      <Stack.Screen name="CreateSplit" component={CreateSplitScreen} />
      <Stack.Screen name="PayShare" component={PayShareScreen} />
      <Stack.Screen name="ShareReceipt" component={ShareReceiptScreen} />
    </Stack.Group>
  </Stack.Group>
);
