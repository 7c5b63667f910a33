import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { AmountPanel } from '../../../components';
import type { AmountPanelProps } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { WALLET_CURRENCY_FORMATS } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { useCurrencyChangeWarning } from '../hooks/useCurrencyChangeWarning';
import { useWallets } from '../hooks/useWallets';
import { findWallet } from '../walletSelectors';
import { WalletPickerSheet } from './WalletPickerSheet';

interface WalletAmountPanelProps extends Omit<
  AmountPanelProps,
  'caption' | 'numberFormat' | 'warning' | 'onCurrencyPress'
> {
  currency: WalletCurrency;
  showsBalance?: boolean;
  /** If undefined, the wallet cannot be changed. */
  onCurrencyChange?: (currency: WalletCurrency) => void;
}

/** An amount in a wallet that the user picks, with that wallet's balance. */
export function WalletAmountPanel({
  showsBalance = true,
  onCurrencyChange,
  ...panelProps
}: WalletAmountPanelProps) {
  const { t } = useTranslation('wallets');
  const picker = useDisclosure();
  const { currency, amountText } = panelProps;
  const wallet = findWallet(useWallets().data, currency);
  const { warning, recordCurrencyChange } = useCurrencyChangeWarning(
    currency,
    amountText
  );

  function handleSelect(newCurrency: WalletCurrency): void {
    recordCurrencyChange(newCurrency);
    onCurrencyChange?.(newCurrency);
  }

  return (
    <>
      <AmountPanel
        {...panelProps}
        caption={
          showsBalance && wallet
            ? t('balance', {
                amount: formatMoney(wallet.balance, wallet.currency),
              })
            : undefined
        }
        numberFormat={WALLET_CURRENCY_FORMATS[currency]}
        warning={warning}
        onCurrencyPress={onCurrencyChange && picker.open}
      />
      {onCurrencyChange && (
        <WalletPickerSheet
          isVisible={picker.isOpen}
          onSelect={handleSelect}
          onClose={picker.close}
        />
      )}
    </>
  );
}
