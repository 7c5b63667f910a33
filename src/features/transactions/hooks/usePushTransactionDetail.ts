import { StackActions, useNavigation } from '@react-navigation/native';

/** `navigate` would replace the current transaction, and Back would then skip it. */
export function usePushTransactionDetail(): (transactionId: string) => void {
  const navigation = useNavigation();
  return (transactionId) =>
    navigation.dispatch(
      StackActions.push('TransactionDetail', { transactionId })
    );
}
