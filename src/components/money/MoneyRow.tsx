import type { ColorName } from '../../theme';
import { HOME_CURRENCY } from '../../utils/currencies';
import type { Amount } from '../../utils/money';
import { DetailRow } from '../lists/DetailRow';
import { MoneyText } from './MoneyText';

interface MoneyRowProps {
  label: string;
  amount: Amount;
  currency?: string;
  color?: ColorName;
}

/** A DetailRow whose value a screen reader speaks as money. */
export function MoneyRow({
  label,
  amount,
  currency = HOME_CURRENCY,
  color,
}: MoneyRowProps) {
  return (
    <DetailRow
      label={label}
      value={
        <MoneyText
          variant="paragraph"
          amount={amount}
          currency={currency}
          color={color}
        />
      }
    />
  );
}
