import type { PropsWithChildren } from 'react';
import { useIsLargeText } from '../../hooks';
import { useTheme } from '../../theme';
import { Touchable } from './Touchable';

interface SelectableTileProps extends PropsWithChildren {
  role: 'radio' | 'tab';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One of several equal panels in a wrapping row. With large text, each takes the whole row. */
export function SelectableTile({
  role,
  isSelected,
  ...touchableProps
}: SelectableTileProps) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      style={tw.style(
        'rounded-card border-2 p-3',
        isLargeText ? 'w-full' : 'flex-1',
        isSelected
          ? 'border-accent bg-accent-tint'
          : 'border-surface bg-surface'
      )}
      {...touchableProps}
    />
  );
}
