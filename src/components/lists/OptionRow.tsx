import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionRowProps {
  option: Option<string>;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      isSelected={isSelected}
      trailing={isSelected ? <Check size={20} color={colors.accent} /> : null}
      onPress={onPress}
    />
  );
}
