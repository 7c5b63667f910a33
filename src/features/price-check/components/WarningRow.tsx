import type { LucideIcon } from 'lucide-react-native';
import { useIsOffline } from '../../../api';
import { IconBadge, ListRow, TextButton } from '../../../components';

interface WarningRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  actionLabel: string;
  isActionPending?: boolean;
  onActionPress: () => void;
}

/** A reason that the payment would be declined, with the action that removes it. */
export function WarningRow({
  icon,
  actionLabel,
  isActionPending = false,
  onActionPress,
  ...rowProps
}: WarningRowProps) {
  const isOffline = useIsOffline();
  return (
    <ListRow
      {...rowProps}
      titleColor="warning"
      leading={<IconBadge icon={icon} color="warning" />}
      trailing={
        <TextButton
          label={actionLabel}
          isDisabled={isOffline || isActionPending}
          onPress={onActionPress}
        />
      }
    />
  );
}
