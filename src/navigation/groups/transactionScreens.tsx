import { TransactionsScreen } from '../../features/transactions';
import { Stack } from '../Stack';

export const transactionScreens = (
  <Stack.Group>
    <Stack.Screen name="Transactions" component={TransactionsScreen} />
  </Stack.Group>
);
