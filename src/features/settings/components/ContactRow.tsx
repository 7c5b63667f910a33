import type { LucideIcon } from 'lucide-react-native';
import { IconBadge, ListRow } from '../../../components';
import { useRestrictionEnd } from '../../account';

interface ContactRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  onChangePress: () => void;
}

/** A contact detail that opens its form. It is read-only while a password reset restricts changes. */
export function ContactRow({
  icon,
  label,
  value,
  onChangePress,
}: ContactRowProps) {
  const canChange = useRestrictionEnd() === null;
  return (
    <ListRow
      title={value}
      subtitle={label}
      leading={
        <IconBadge icon={icon} color={canChange ? 'accent' : 'text-muted'} />
      }
      onPress={canChange ? onChangePress : undefined}
    />
  );
}
