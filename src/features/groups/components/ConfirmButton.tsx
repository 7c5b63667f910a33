import { Button, ConfirmSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';

interface ConfirmButtonProps {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  requiresConnection: boolean;
  onConfirm: () => void;
}

/** A destructive button that asks before it acts. */
export function ConfirmButton({
  label,
  isLoading,
  ...sheetProps
}: ConfirmButtonProps) {
  const confirmation = useDisclosure();
  return (
    <>
      <Button
        label={label}
        variant="danger"
        isLoading={isLoading}
        requiresConnection={sheetProps.requiresConnection}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={confirmation.isOpen}
        isDestructive
        onClose={confirmation.close}
      />
    </>
  );
}
