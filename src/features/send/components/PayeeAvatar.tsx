import Landmark from 'lucide-react-native/icons/landmark';
import { Avatar, IconBadge } from '../../../components';
import type { Payee } from '../payeeSelectors';

interface PayeeAvatarProps {
  payee: Payee;
  size?: number;
}

export function PayeeAvatar({ payee, size }: PayeeAvatarProps) {
  return payee.kind === 'bank' ? (
    <IconBadge icon={Landmark} color="text" size={size} />
  ) : (
    <Avatar name={payee.name} size={size} />
  );
}
