import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import {
  CurrencyFlag,
  ListRow,
  SelectionMark,
  Touchable,
} from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import type { Wallet } from '../../wallets';

interface WalletCheckboxProps {
  wallet: Wallet;
  isChecked: boolean;
  onPress: () => void;
}

export function WalletCheckbox({
  wallet: { currency, balance, balanceAUD, heldAmount },
  isChecked,
  onPress,
}: WalletCheckboxProps) {
  const { t } = useTranslation(['withdraw', 'wallets']);
  const details = [
    currency,
    currency !== HOME_CURRENCY &&
      t('wallets:approximately', {
        amount: formatMoney(balanceAUD, HOME_CURRENCY),
      }),
    Big(heldAmount).gt(0) &&
      t('wallets.held', { amount: formatMoney(heldAmount, currency) }),
  ];
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow
        title={formatMoney(balance, currency)}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<CurrencyFlag currency={currency} />}
        trailing={<SelectionMark isSelected={isChecked} />}
      />
    </Touchable>
  );
}
