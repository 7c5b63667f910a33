import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import {
  CurrencyFlag,
  ListRow,
  RowAction,
  RowGroup,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatMoney } from '../../../utils/money';
import { WalletPickerSheet } from '../../wallets';

interface SourceWalletRowProps {
  currency: WalletCurrency;
  balance: string | undefined;
  isInsufficient: boolean;
  isDisabled: boolean;
  onCurrencyChange: (currency: WalletCurrency) => void;
}

export function SourceWalletRow({
  currency,
  balance,
  isInsufficient,
  isDisabled,
  onCurrencyChange,
}: SourceWalletRowProps) {
  const { t } = useTranslation(['splits', 'wallets', 'common']);
  const picker = useDisclosure();

  return (
    <RowGroup>
      <ListRow
        title={t('pay.wallet', { currency })}
        subtitle={
          balance &&
          t(isInsufficient ? 'pay.insufficientBalance' : 'wallets:balance', {
            amount: formatMoney(balance, currency),
          })
        }
        subtitleColor={isInsufficient ? 'danger' : undefined}
        leading={<CurrencyFlag currency={currency} />}
        trailing={<RowAction label={t('common:actions.change')} />}
        isDisabled={isDisabled}
        onPress={picker.open}
      />
      <WalletPickerSheet
        isVisible={picker.isOpen}
        onSelect={onCurrencyChange}
        onClose={picker.close}
      />
    </RowGroup>
  );
}
