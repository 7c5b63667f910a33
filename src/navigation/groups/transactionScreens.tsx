import {
  CreateDisputeScreen,
  TransactionDetailScreen,
  TransactionsScreen,
} from '../../features/transactions';
import { TransactionTripRow } from '../../features/trips';
import { Stack } from '../Stack';

export const transactionScreens = (
  <Stack.Group>
    <Stack.Screen name="Transactions" component={TransactionsScreen} />
    <Stack.Screen name="TransactionDetail">
      {(props) => (
        <TransactionDetailScreen {...props} TripRow={TransactionTripRow} />
      )}
    </Stack.Screen>
    <Stack.Screen name="CreateDispute" component={CreateDisputeScreen} />
  </Stack.Group>
);
