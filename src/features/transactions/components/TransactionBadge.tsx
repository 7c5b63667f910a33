import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { IconBadge } from '../../../components';
import { CATEGORY_BADGES } from '../categories';
import type { Badge } from '../categories';
import { affectsBalance, isCredit } from '../transactionAmounts';
import { getDisplayKind } from '../transactionKinds';
import type { Transaction } from '../types';

const KIND_ICONS = {
  load: Plus,
  swap: ArrowLeftRight,
  send: ArrowUpRight,
  receive: ArrowDownLeft,
  split_payment: Users,
  refund: Undo2,
  dispute_credit: ShieldCheck,
  cashback: BadgePercent,
};

interface TransactionBadgeProps {
  transaction: Transaction;
  size?: number;
}

function getBadge(transaction: Transaction): Badge {
  const kind = getDisplayKind(transaction);
  if (kind === 'load' && !isCredit(transaction)) {
    return { icon: Undo2, color: 'warning' };
  }
  if (kind !== 'card_purchase') {
    return {
      icon: KIND_ICONS[kind],
      color: isCredit(transaction) ? 'success' : 'accent',
    };
  }
  return transaction.isCash
    ? CATEGORY_BADGES.cash
    : CATEGORY_BADGES[transaction.category ?? 'other'];
}

export function TransactionBadge({ transaction, size }: TransactionBadgeProps) {
  const { icon, color } = getBadge(transaction);
  return (
    <IconBadge
      icon={icon}
      color={affectsBalance(transaction) ? color : 'text-muted'}
      size={size}
    />
  );
}
