import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../buttons/Button';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  requiresConnection?: boolean;
  /** Called after the sheet has closed, so it can navigate. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  requiresConnection = true,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  // Stores `onConfirm` as it was at the press, since closing can clear the state that it reads.
  const confirmedCallback = useRef<(() => void) | null>(null);

  function handleConfirm(): void {
    confirmedCallback.current ??= onConfirm;
    sheetProps.onClose();
  }

  function handleHidden(): void {
    confirmedCallback.current?.();
    confirmedCallback.current = null;
  }

  return (
    <BottomSheet
      {...sheetProps}
      onHidden={handleHidden}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            requiresConnection={requiresConnection}
            onPress={handleConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <AppText variant="paragraph" color="text-muted">
        {message}
      </AppText>
    </BottomSheet>
  );
}
