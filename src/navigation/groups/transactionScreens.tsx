import { ReportProblemScreen } from '../../features/disputes';
import { TransactionDetailScreen } from '../../features/transaction-detail';
import { TransactionsScreen } from '../../features/transactions';
import { Stack } from '../Stack';

export const transactionScreens = (
  <Stack.Group>
    <Stack.Screen name="Transactions" component={TransactionsScreen} />
    <Stack.Screen
      name="TransactionDetail"
      component={TransactionDetailScreen}
    />
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
  </Stack.Group>
);
