import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import type { Card } from '../hooks/useCards';

interface CancellationSheetProps {
  cardType: Card['type'];
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a cancellation that posts no card. */
export function CancellationSheet({
  cardType,
  ...sheetProps
}: CancellationSheetProps) {
  const { t } = useTranslation('secureCard', { keyPrefix: 'confirmation' });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('title')}
      message={t(`messages.${cardType}`)}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      isDestructive
    />
  );
}
