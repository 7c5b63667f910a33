import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { AmountPanel } from '../../../components';
import type { AmountPanelProps } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatMoney } from '../../../utils/money';
import { useWallets } from '../hooks/useWallets';
import { findWallet } from '../walletSelectors';
import { WalletPickerSheet } from './WalletPickerSheet';

interface WalletAmountPanelProps extends Omit<
  AmountPanelProps,
  'caption' | 'onCurrencyPress'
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
  const wallet = findWallet(useWallets().data, panelProps.currency);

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
        onCurrencyPress={onCurrencyChange && picker.open}
      />
      {onCurrencyChange && (
        <WalletPickerSheet
          isVisible={picker.isOpen}
          onSelect={onCurrencyChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
