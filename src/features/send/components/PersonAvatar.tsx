import UserPlus from 'lucide-react-native/icons/user-plus';
import { Avatar, IconBadge } from '../../../components';

interface PersonAvatarProps {
  /** Null for someone who is known only by their number. */
  name: string | null;
  isCurrentUser?: boolean;
}

export function PersonAvatar({ name, isCurrentUser }: PersonAvatarProps) {
  return name === null ? (
    <IconBadge icon={UserPlus} color="text-muted" />
  ) : (
    <Avatar name={name} color={isCurrentUser ? 'accent' : undefined} />
  );
}
