import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { BottomSheet } from '../../../components';
import { SearchableWalletList } from './SearchableWalletList';

interface WalletPickerSheetProps {
  isVisible: boolean;
  onSelect: (currency: WalletCurrency) => void;
  onClose: () => void;
}

export function WalletPickerSheet({
  isVisible,
  onSelect,
  onClose,
}: WalletPickerSheetProps) {
  const { t } = useTranslation('wallets');

  function handleSelect(currency: WalletCurrency): void {
    onSelect(currency);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('chooseWallet')}
      onClose={onClose}
      isFullHeight
    >
      <SearchableWalletList onSelect={handleSelect} />
    </BottomSheet>
  );
}
