import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import User from 'lucide-react-native/icons/user';
import type { MessageTopic } from './types';

export const MESSAGE_TOPICS: MessageTopic[] = [
  'card',
  'payment',
  'transfer',
  'identity',
  'account',
  'other',
];

/** The IconBadge props of each topic of a case. */
export const TOPIC_BADGES = {
  card: { icon: CreditCard, color: 'accent' },
  payment: { icon: ReceiptText, color: 'warning' },
  transfer: { icon: ArrowDownUp, color: 'transport' },
  identity: { icon: IdCard, color: 'drinks' },
  account: { icon: User, color: 'accommodation' },
  other: { icon: MessageCircle, color: 'success' },
  dispute: { icon: Flag, color: 'warning' },
  fraud: { icon: ShieldAlert, color: 'danger' },
} as const;
