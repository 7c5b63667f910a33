import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components';
import { formatMoney } from '../../../utils/money';

interface WalletAmountRowProps {
  label: string;
  /** Shown without its sign, because `label` gives the direction. */
  amount: string;
  currency: string;
}

export function WalletAmountRow({
  label,
  amount,
  currency,
}: WalletAmountRowProps) {
  const { t } = useTranslation('transactionDetail');
  return (
    <DetailRow
      label={label}
      value={t('walletAmount', {
        currency,
        amount: formatMoney(Big(amount).abs(), currency),
      })}
    />
  );
}
