import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { IconBadge } from '../graphics/IconBadge';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { BottomSheet } from './BottomSheet';
import type { BottomSheetProps } from './BottomSheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  color?: 'danger';
  /** Called once the sheet is gone, so that it can navigate or open a system picker. */
  onSelect: () => void;
}

interface ActionSheetProps extends Omit<BottomSheetProps, 'onHidden'> {
  actions: readonly SheetAction[];
  isDisabled: boolean;
}

/** Lists `actions` below `children`, and closes when one is pressed. */
export function ActionSheet({
  actions,
  isDisabled,
  children,
  ...sheetProps
}: ActionSheetProps) {
  const selectedAction = useRef<SheetAction>(null);

  function handleSelect(action: SheetAction): void {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function handleHidden(): void {
    selectedAction.current?.onSelect();
    selectedAction.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onHidden={handleHidden}>
      {children}
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.color}
            leading={<IconBadge icon={action.icon} color={action.color} />}
            trailing={null}
            isDisabled={isDisabled}
            onPress={() => handleSelect(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
