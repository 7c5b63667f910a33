import type { StackScreenProps } from '../../../navigation/routes';
import { SendAmountForm } from '../components/SendAmountForm';

export function SendAmountScreen({ route }: StackScreenProps<'SendAmount'>) {
  const { payee, currency } = route.params;
  return <SendAmountForm payee={payee} initialCurrency={currency} />;
}
