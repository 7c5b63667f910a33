import { MoneyText } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';

interface ConvertedAmountProps {
  amount: string;
  currency: string;
  amountAUD: string;
}

/** The `trailing` of a ListRow: an amount, above its AUD value if it is foreign. */
export function ConvertedAmount({
  amount,
  currency,
  amountAUD,
}: ConvertedAmountProps) {
  return (
    <>
      <MoneyText amount={amount} currency={currency} />
      {currency !== HOME_CURRENCY && (
        <MoneyText
          variant="caption"
          color="text-muted"
          amount={amountAUD}
          currency={HOME_CURRENCY}
        />
      )}
    </>
  );
}
